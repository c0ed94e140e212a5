from io import BytesIO

import pytest
from PIL import Image

from tests.support.media import build_photo_attachment, create_image, create_png_header


@pytest.fixture
def upload_photo(owner, logbook_id):
    def upload(content, mime="image/jpeg"):
        attachment = build_photo_attachment(content, mime)
        owner.create_entry(logbook_id, attachments=[attachment])
        return attachment["id"], owner.put_chunk(attachment["id"], content)

    return upload


def open_thumbnail(user, media_id):
    return Image.open(BytesIO(user.download_media(media_id, "thumbnail").content))


def test_thumbnail_of_a_rotated_photo_is_upright(owner, upload_photo):
    media_id, _ = upload_photo(create_image((2048, 1536), orientation=6))

    assert open_thumbnail(owner, media_id).size == (360, 480)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((2000, 3), (480, 1)), ((1, 2000), (1, 480)), ((1, 1), (1, 1))]
)
def test_thumbnail_of_a_thin_or_tiny_image_has_pixels(owner, upload_photo, size, expected_size):
    media_id, _ = upload_photo(create_image(size))

    assert open_thumbnail(owner, media_id).size == expected_size


def test_thumbnail_keeps_transparency(owner, upload_photo):
    media_id, _ = upload_photo(create_image(color=(0, 0, 0, 0), image_format="PNG", mode="RGBA"), "image/png")

    assert open_thumbnail(owner, media_id).getpixel((0, 0)) == (0, 0, 0, 0)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_jpeg_of_another_color_mode_gets_a_thumbnail(owner, upload_photo, mode):
    media_id, _ = upload_photo(create_image(color=128, mode=mode))

    assert open_thumbnail(owner, media_id).size == (480, 360)


@pytest.mark.parametrize(
    ("content", "mime"),
    [
        pytest.param(create_image()[:2000], "image/jpeg", id="truncated"),
        pytest.param(create_image(image_format="PNG"), "image/jpeg", id="mislabelled"),
        pytest.param(b"<svg/>", "image/svg+xml", id="unsupported"),
    ],
)
def test_unusable_image_is_refused(upload_photo, content, mime):
    _, response = upload_photo(content, mime)

    assert response.json()["code"] == "invalid_media"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [15_000, 60_000])
def test_image_past_the_pixel_limit_is_refused_by_its_header(upload_photo, edge):
    _, response = upload_photo(create_png_header(edge), "image/png")

    assert response.json()["details"] == {"limit": 210_000_000}
