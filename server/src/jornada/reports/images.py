"""Decodes uploaded images into upright copies at the size that a report prints."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

GRAPHIC_MAX_EDGE = 512
# Pillow raises these for a file that is not a complete image.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, Image.DecompressionBombError)


@dataclass(frozen=True)
class PreparedImage:
    data: bytes
    extension: str
    width: int
    height: int


def decode_image(data: bytes, max_edge: int) -> Image.Image:
    """Return the upright image in RGB on white, at most `max_edge` pixels long."""
    image: Image.Image = Image.open(BytesIO(data))
    scale = min(max_edge / max(image.size), 1)
    # A JPEG decodes at a half, a quarter or an eighth of its size in a fraction of the time.
    image.draft("RGB", (max(int(image.width * scale), 1), max(int(image.height * scale), 1)))
    if image.mode != "RGB":
        image = image.convert("RGBA")
    image.thumbnail((max_edge, max_edge))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "RGBA":
        return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    return image


def prepare_image(data: bytes | None, max_edge: int, extension: str, **options: int) -> PreparedImage | None:
    """Return None where `data` is None or cannot be decoded."""
    if data is None:
        return None
    try:
        image = decode_image(data, max_edge)
    except DECODING_ERRORS:
        return None
    output = BytesIO()
    image.save(output, extension, **options)
    return PreparedImage(output.getvalue(), extension, image.width, image.height)


def prepare_photo(data: bytes | None, max_edge: int, quality: int) -> PreparedImage | None:
    return prepare_image(data, max_edge, "jpeg", quality=quality)


def prepare_graphic(data: bytes | None) -> PreparedImage | None:
    """Prepare a logo or a signature, whose sharp edges JPEG would blur."""
    return prepare_image(data, GRAPHIC_MAX_EDGE, "png")


def fit_size(width: float, height: float, max_width: float, max_height: float) -> tuple[float, float]:
    """Return the largest size with the same aspect ratio that fits the box."""
    scale = min(max_width / width, max_height / height)
    return width * scale, height * scale
