"""Checks an uploaded image by decoding it into its thumbnail."""

import threading
from contextlib import nullcontext
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from jornada.errors import ApiError, ErrorCode
from jornada.limits import MAX_IMAGE_PIXEL_COUNT
from jornada.media.schemas import MediaType

IMAGE_MEDIA_TYPES: frozenset[MediaType] = frozenset({"photo", "logo", "signature"})
FORMATS_BY_MIME = {"image/jpeg": "JPEG", "image/png": "PNG", "image/webp": "WEBP"}
THUMBNAIL_EDGE_PIXELS = 480
THUMBNAIL_JPEG_QUALITY = 80

# A small PNG can decode to most of a gigabyte, so a process decodes one large image at a time.
LARGE_IMAGE_PIXEL_COUNT = 16_000_000
LARGE_IMAGE_LOCK = threading.Lock()

# Pillow's own limit is lower than the product's.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXEL_COUNT


def get_thumbnail_mime(original_mime: str) -> str:
    """Only a JPEG cannot be transparent."""
    return "image/jpeg" if original_mime == "image/jpeg" else "image/png"


def create_thumbnail(source: IO[bytes], mime: str) -> BytesIO:
    """Return the upright thumbnail. Raise unless `source` is an intact image of type `mime`."""
    if mime not in FORMATS_BY_MIME:
        raise ApiError(ErrorCode.INVALID_MEDIA, f"Type {mime} is not one of {', '.join(FORMATS_BY_MIME)}.")
    thumbnail = BytesIO()
    try:
        with Image.open(source, formats=[FORMATS_BY_MIME[mime]]) as image:
            if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image_format = FORMATS_BY_MIME[get_thumbnail_mime(mime)]
            reduce_image(image).save(thumbnail, image_format, quality=THUMBNAIL_JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_IMAGE_PIXEL_COUNT} pixels."
        raise ApiError(ErrorCode.INVALID_MEDIA, message, limit=MAX_IMAGE_PIXEL_COUNT) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_MEDIA, f"The file is not an intact {mime} image.") from error
    thumbnail.seek(0)
    return thumbnail


def reduce_image(image: Image.Image) -> Image.Image:
    scale = min(1, THUMBNAIL_EDGE_PIXELS / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # Makes the JPEG decoder scale down as it reads, which bounds its memory.
    image.draft("RGB", size)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    with LARGE_IMAGE_LOCK if image.width * image.height > LARGE_IMAGE_PIXEL_COUNT else nullcontext():
        if image.mode != mode:
            image = image.convert(mode)
        image = image.resize(size, reducing_gap=2)
    return ImageOps.exif_transpose(image)
