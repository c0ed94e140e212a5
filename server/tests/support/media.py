"""Builders of files, and of the attachments that reference them."""

import hashlib
import struct
import zlib
from io import BytesIO

from PIL import ExifTags, Image

from tests.support.changes import create_id


def create_image(size=(800, 600), color="teal", image_format="JPEG", mode="RGB", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, exif=exif)
    return output.getvalue()


def build_reference(content, mime):
    return {
        "id": create_id(),
        "mime": mime,
        "bytes": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
    }


def build_file_attachment(content=b"delivery note", mime="application/pdf"):
    return {**build_reference(content, mime), "type": "file", "comment": "", "file_name": "note.pdf"}


def build_photo_attachment(content, mime="image/jpeg"):
    return {
        **build_reference(content, mime),
        "type": "photo",
        "comment": "",
        "width": 800,
        "height": 600,
        "marked_from_id": None,
        "marks": [],
    }


def create_png_header(edge):
    """Return a tiny PNG whose header declares a square of `edge` pixels."""
    png = create_image((1, 1), image_format="PNG")
    header_chunk = b"IHDR" + struct.pack(">II", edge, edge) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]
