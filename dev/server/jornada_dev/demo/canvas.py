"""Flat drawing in a 400 by 300 coordinate system."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 900
# Pillow does not antialias shapes, so they are drawn at twice the size and reduced.
SCALE = 2 * WIDTH // 400


class Canvas:
    def __init__(self, sky_top: str, sky_bottom: str) -> None:
        gradient = ImageOps.colorize(Image.linear_gradient("L"), sky_top, sky_bottom, whitepoint=170)
        self.image = gradient.resize((2 * WIDTH, 2 * HEIGHT))
        self.draw = ImageDraw.Draw(self.image, "RGBA")
        self.origin = (0.0, 0.0)
        self.zoom = 1.0

    def move_origin(self, x: float, y: float, zoom: float = 1) -> None:
        self.origin, self.zoom = (x, y), zoom

    def to_pixels(self, coordinates: Sequence[float]) -> list[float]:
        return [
            (self.origin[index % 2] + value * self.zoom) * SCALE for index, value in enumerate(coordinates)
        ]

    def fill_polygon(self, color: str, *coordinates: float) -> None:
        self.draw.polygon(self.to_pixels(coordinates), color)

    def fill_box(
        self, color: str, x: float, y: float, width: float, height: float, radius: float = 0
    ) -> None:
        self.draw.rounded_rectangle(
            self.to_pixels((x, y, x + width, y + height)), radius * self.zoom * SCALE, color
        )

    def fill_oval(
        self, color: str, x: float, y: float, radius_x: float, radius_y: float | None = None
    ) -> None:
        radius_y = radius_y or radius_x
        self.draw.ellipse(self.to_pixels((x - radius_x, y - radius_y, x + radius_x, y + radius_y)), color)

    def draw_line(self, color: str, width: float, *coordinates: float) -> None:
        self.draw.line(self.to_pixels(coordinates), color, round(width * self.zoom * SCALE), "curve")

    def encode_jpeg(self) -> bytes:
        output = BytesIO()
        self.image.reduce(2).save(output, "JPEG", quality=86)
        return output.getvalue()
