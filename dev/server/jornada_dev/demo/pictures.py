"""The demo's site scenes and signatures."""

import math
import random
from collections.abc import Callable
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

from jornada_dev.demo import machines
from jornada_dev.demo.canvas import Canvas

DAY, MORNING, EVENING = ("#3F9BE8", "#D7EEFB"), ("#7DB7EE", "#FFE9C4"), ("#6277C8", "#FFC58A")

# A drawing, and its x, y and zoom.
Placement = tuple[Callable[[Canvas], None], float, float, float]
SCENES: dict[str, tuple[tuple[str, str], list[Placement]]] = {
    "excavator": (DAY, [(machines.draw_excavator, 150, 256, 1.45), (machines.draw_cone, 40, 282, 1.3)]),
    "footing": (MORNING, [(machines.draw_worker, 330, 206, 1.1), (machines.draw_footing, 190, 250, 1.1)]),
    "truck": (MORNING, [(machines.draw_truck, 200, 262, 1.7), (machines.draw_cone, 376, 286, 1.2)]),
    "bridge": (DAY, [(machines.draw_bridge, 200, 222, 1)]),
    "crane": (
        EVENING,
        [
            (machines.draw_crane, 130, 240, 1.1),
            (machines.draw_truck, 270, 272, 0.9),
            (machines.draw_worker, 80, 280, 1),
        ],
    ),
    "pallets": (
        DAY,
        [
            (machines.draw_pallet, 110, 256, 1.4),
            (machines.draw_pallet, 250, 264, 1.5),
            (machines.draw_worker, 356, 280, 1.8),
        ],
    ),
    "loading": (EVENING, [(machines.draw_truck, 290, 250, 1), (machines.draw_excavator, 100, 262, 1.1)]),
    "survey": (
        MORNING,
        [
            (machines.draw_crane, 250, 212, 0.7),
            (machines.draw_worker, 130, 280, 2.4),
            (machines.draw_worker, 205, 276, 2.2),
            (machines.draw_cone, 310, 280, 1.8),
        ],
    ),
}


def draw_landscape(canvas: Canvas, generator: random.Random) -> None:
    sun_x = generator.uniform(50, 350)
    canvas.fill_oval("#FFFFFF38", sun_x, 66, 36)
    canvas.fill_oval("#FFF3C4", sun_x, 66, 21)
    for _ in range(3):
        x, y = generator.uniform(0, 380), generator.uniform(30, 100)
        canvas.fill_box("#FFFFFF", x - 30, y, 70, 13, 6.5)
        canvas.fill_oval("#FFFFFF", x - 4, y, 14, 11)
        canvas.fill_oval("#FFFFFF", x + 14, y + 3, 11, 9)
    for color, base, height in (
        ("#9DB9D4", 146, 22),
        ("#7FB07F", 174, 13),
        ("#5C9A5F", 192, 6),
        ("#D2A86F", 204, 2),
    ):
        phase = generator.uniform(0, math.tau)
        ridge = [value for x in range(0, 401, 4) for value in (x, base + height * math.sin(x / 52 + phase))]
        canvas.fill_polygon(color, *ridge, 400, 300, 0, 300)
    for _ in range(9):
        x = generator.uniform(0, 400)
        canvas.fill_oval("#3F7D4B", x, 190, generator.uniform(5, 8), generator.uniform(9, 14))
    canvas.fill_polygon("#C1935A", 0, 250, 400, 226, 400, 300, 0, 300)
    for _ in range(70):
        size = generator.uniform(1, 3.4)
        canvas.fill_oval("#7A523340", generator.uniform(0, 400), generator.uniform(212, 300), size, size / 2)


@cache
def draw_scene(name: str) -> bytes:
    sky, placements = SCENES[name]
    canvas = Canvas(*sky)
    draw_landscape(canvas, random.Random(name))
    for draw_subject, x, y, zoom in placements:
        canvas.move_origin(x, y, zoom)
        draw_subject(canvas)
    return canvas.encode_jpeg()


def draw_signature(name: str) -> bytes:
    """Return a transparent PNG of a looping stroke that differs for each `name`."""
    loop_count = 3 + len(name) % 3
    points = []
    for step in range(400):
        progress = step / 400
        angle, height = progress * loop_count * math.tau, 170 * (1 - progress) ** 2 + 20
        x = 120 + progress * 900 + height * (0.45 * math.sin(angle) - 0.25 * math.cos(angle))
        points.append((x, 270 - 60 * progress + height * math.cos(angle)))
    image = Image.new("RGBA", (1200, 520))
    ImageDraw.Draw(image).line([*points, (1120, 170)], "#1D283A", 11, "curve")
    output = BytesIO()
    image.reduce(2).save(output, "PNG")
    return output.getvalue()
