"""Machines, people and materials, each drawn standing on the canvas's origin."""

from jornada_dev.demo.canvas import Canvas

YELLOW, DARK_YELLOW, ORANGE = "#F6B51E", "#D9930D", "#EA6A1F"
STEEL, DARK_STEEL, GLASS, SHADOW = "#64748B", "#273140", "#BFE3F5", "#00000026"


def draw_wheel(canvas: Canvas, x: float, radius: float) -> None:
    canvas.fill_oval(DARK_STEEL, x, -radius, radius)
    canvas.fill_oval("#CBD5E1", x, -radius, radius * 0.5)
    canvas.fill_oval(STEEL, x, -radius, radius * 0.2)


def draw_excavator(canvas: Canvas) -> None:
    canvas.fill_oval(SHADOW, 10, 0, 80, 6)
    canvas.fill_box(DARK_STEEL, -55, -22, 100, 22, 11)
    for x in range(-43, 40, 19):
        canvas.fill_oval(STEEL, x, -11, 6)
    canvas.draw_line(DARK_YELLOW, 9, 84, -108, 124, -46)
    canvas.draw_line(YELLOW, 14, 18, -42, 44, -96, 88, -110)
    canvas.draw_line("#E2E8F0", 3, 34, -44, 52, -90)
    canvas.draw_line(DARK_STEEL, 1.5, 26, -76, 40, -106, 84, -120)
    canvas.fill_oval(DARK_STEEL, 86, -109, 4)
    canvas.fill_polygon(DARK_STEEL, 116, -52, 134, -50, 138, -28, 122, -14, 100, -18)
    canvas.fill_box(YELLOW, -62, -54, 98, 29, 6)
    canvas.fill_box(DARK_YELLOW, -62, -34, 98, 9, 3)
    canvas.fill_box(YELLOW, -16, -88, 44, 44, 7)
    canvas.fill_box(GLASS, -10, -82, 32, 28, 4)
    canvas.fill_box(DARK_STEEL, -46, -68, 5, 15, 1)
    for x in (-52, -45, -38):
        canvas.draw_line(DARK_STEEL, 2, x, -48, x, -38)


def draw_truck(canvas: Canvas) -> None:
    canvas.fill_oval(SHADOW, 0, 0, 92, 6)
    canvas.fill_oval("#7A5233", -26, -68, 48, 18)
    canvas.fill_polygon(ORANGE, -86, -70, 34, -74, 30, -30, -76, -30)
    for x in range(-62, 24, 20):
        canvas.draw_line("#C2510F", 3, x, -66, x, -34)
    canvas.fill_box(DARK_STEEL, -78, -30, 160, 12, 2)
    canvas.fill_polygon("#F8FAFC", 38, -72, 70, -72, 84, -48, 84, -24, 38, -24)
    canvas.fill_polygon("#7FB8D9", 46, -66, 67, -66, 77, -48, 46, -48)
    canvas.fill_box(YELLOW, 78, -38, 7, 6, 1)
    for x in (-54, -22, 58):
        draw_wheel(canvas, x, 15)


def draw_crane(canvas: Canvas) -> None:
    for y in range(0, -168, -14):
        canvas.draw_line(ORANGE, 1.4, -6, y, 6, y - 7, -6, y - 14)
    canvas.draw_line(ORANGE, 2.4, -6, 0, -6, -170, 0, -196, 6, -170, 6, 0)
    for x in range(-48, 140, 12):
        canvas.draw_line(ORANGE, 1.4, x, -162, x + 6, -170, x + 12, -162)
    canvas.draw_line(ORANGE, 2.4, -48, -170, 138, -170, 144, -162, -48, -162)
    canvas.draw_line(DARK_STEEL, 0.8, -46, -170, 0, -196, 110, -170)
    canvas.fill_box(STEEL, -48, -162, 18, 14, 1)
    canvas.draw_line(DARK_STEEL, 0.8, 96, -162, 96, -118, 72, -100, 120, -100, 96, -118)
    canvas.fill_box("#B4452B", 62, -100, 68, 7, 1)


def draw_worker(canvas: Canvas) -> None:
    canvas.fill_oval(SHADOW, 0, 0, 12, 2.5)
    canvas.fill_box("#1E3A5F", -7, -24, 6, 24, 2)
    canvas.fill_box("#1E3A5F", 1, -24, 6, 24, 2)
    canvas.fill_box(STEEL, -12, -45, 24, 20, 5)
    canvas.fill_box(ORANGE, -8, -46, 16, 25, 4)
    canvas.fill_box("#F8FAFC", -8, -31, 16, 3)
    canvas.fill_oval("#D9A07A", 0, -52, 6)
    canvas.fill_box("#F8FAFC", -6.5, -61, 13, 8, 4)
    canvas.fill_box("#F8FAFC", -8, -55, 16, 2, 1)


def draw_pallet(canvas: Canvas) -> None:
    canvas.fill_oval(SHADOW, 0, 0, 54, 5)
    canvas.fill_box("#A9743F", -46, -9, 92, 4)
    for x in (-46, -5, 36):
        canvas.fill_box("#8A5A2B", x, -5, 10, 5)
    for row in range(5):
        for x in (-44, -14, 16):
            canvas.fill_box("#F1EBDD" if row % 2 else "#E4DBC6", x, -21 - row * 12, 29, 12, 4)
            canvas.fill_box("#2463EB", x + 8, -17 - row * 12, 13, 4, 1)


def draw_cone(canvas: Canvas) -> None:
    canvas.fill_polygon(ORANGE, -7, -2, -1.5, -22, 1.5, -22, 7, -2)
    canvas.fill_polygon("#F8FAFC", -5, -9, -3.6, -14, 3.6, -14, 5, -9)
    canvas.fill_box(DARK_STEEL, -10, -2, 20, 2.5, 1)


def draw_footing(canvas: Canvas) -> None:
    canvas.fill_polygon("#5E3E25", -120, -44, 120, -44, 160, 30, -160, 30)
    canvas.fill_polygon("#B9BFC8", -102, -26, 102, -26, 130, 22, -130, 22)
    for x in range(-90, 91, 18):
        canvas.draw_line("#8C3B1F", 1.6, x, -24, x * 1.28, 20)
    for y in range(-20, 20, 9):
        canvas.draw_line("#8C3B1F", 1.6, -112 - y * 0.58, y, 112 + y * 0.58, y)
    for x in range(-24, 25, 12):
        canvas.draw_line("#A34726", 2.2, x, 0, x, -96)
    for y in range(-88, 0, 16):
        canvas.draw_line("#8C3B1F", 1.4, -26, y, 26, y)


def draw_bridge(canvas: Canvas) -> None:
    canvas.fill_polygon("#5BA9D6", -50, -20, 40, -20, 150, 80, -170, 80)
    for x in (-150, -70, 60, 140):
        canvas.fill_box("#C5CBD3", x - 9, -70, 18, 74)
        canvas.fill_box("#A7AFBA", x + 3, -70, 6, 74)
        canvas.fill_polygon("#D5DAE1", x - 20, -78, x + 20, -78, x + 9, -66, x - 9, -66)
    for start in (-200, 40):
        canvas.fill_box("#E5E9EE", start, -89, 165, 11)
        canvas.draw_line(ORANGE, 1.4, start, -98, start + 165, -98)
        for x in range(start, start + 166, 15):
            canvas.draw_line(ORANGE, 1.2, x, -98, x, -89)
