"""Shapes that several scenes draw."""

import math
from itertools import pairwise

from dev.sample_photos.illustrations.canvas import Canvas, Point
from dev.sample_photos.illustrations.palettes import mix_colours

HORIZON_Y = 0.62


def draw_sky(canvas: Canvas) -> None:
    palette, random = canvas.palette, canvas.random
    canvas.fill_gradient(0, HORIZON_Y, palette.zenith, palette.horizon)
    canvas.fill_rectangle(0, HORIZON_Y, 1, 1 - HORIZON_Y, palette.horizon)
    if canvas.is_night:
        for _ in range(170):
            colour = mix_colours(palette.horizon, "#ffffff", random.uniform(0.3, 1))
            radius = random.uniform(0.0008, 0.0026)
            canvas.fill_circle(random.random(), random.uniform(0, 0.55), radius, colour)


def draw_sky_with_sun(canvas: Canvas) -> float:
    """Draws the sky, the sun (at night, the moon) and clouds. Returns the sun's x coordinate."""
    palette, random = canvas.palette, canvas.random
    draw_sky(canvas)
    sun_x, sun_y = random.uniform(0.25, 0.75), random.uniform(0.2, 0.34)
    radius = 0.045 if canvas.is_night else random.uniform(0.065, 0.095)
    for scale, opacity in ((1.75, 0.16), (1.35, 0.34), (1, 1)):
        colour = mix_colours(get_sky_colour(canvas, sun_y + 0.05), palette.light, opacity)
        canvas.fill_circle(sun_x, sun_y, radius * scale, colour)
    if not canvas.is_night:
        for x in (sun_x - 0.42, sun_x + 0.16, (sun_x + 0.45) % 1):
            _draw_cloud(canvas, x, random.uniform(0.1, 0.36), random.uniform(0.14, 0.26))
    return sun_x


def get_sky_colour(canvas: Canvas, y: float) -> str:
    return mix_colours(canvas.palette.zenith, canvas.palette.horizon, min(1, y / HORIZON_Y))


def draw_water(canvas: Canvas, top: float, reflection_x: float) -> None:
    palette, random = canvas.palette, canvas.random
    surface_colour = mix_colours(palette.water, palette.horizon, 0.45)
    canvas.fill_gradient(top, 1, surface_colour, palette.water)
    for _ in range(22):
        x, y = random.uniform(-0.05, 1), random.uniform(top + 0.02, 1)
        canvas.fill_capsule(x, y, random.uniform(0.03, 0.12), 0.005, surface_colour)
    for index in range(9):
        width = random.uniform(0.08, 0.2) * (1 - index / 12)
        x = reflection_x - width / 2 + random.uniform(-0.02, 0.02)
        colour = mix_colours(palette.light, surface_colour, 0.15 + index / 12)
        canvas.fill_capsule(x, top + 0.015 + index * 0.024, width, 0.008, colour)


def draw_sailing_boat(canvas: Canvas, x: float, y: float, size: float) -> None:
    shapes = (
        ([(-0.36, -0.1), (0.4, -0.1), (0.26, 0.04), (-0.28, 0.04)], canvas.palette.foreground),
        ([(0.0, -1.1), (0.0, -0.15), (-0.34, -0.15)], canvas.apply_lighting("#fffcf7")),
        ([(0.03, -0.92), (0.34, -0.15), (0.03, -0.15)], canvas.apply_lighting("#d9603a")),
    )
    for offsets, colour in shapes:
        canvas.fill_polygon([(x + dx * size, y + dy * size) for dx, dy in offsets], colour)


def draw_forest(canvas: Canvas) -> None:
    """Draws a foreground of conifers that are taller towards the left and right edges."""
    colour = canvas.palette.foreground
    outline = generate_wave(canvas, 0.94, 0.025)
    fill_below(canvas, outline, colour)
    for x, y in canvas.random.sample(outline, 26):
        height = canvas.random.uniform(0.6, 1) * (0.06 + 1.3 * (x - 0.5) ** 2)
        for tier_index in range(5):
            top = y - height * (1 - tier_index * 0.16)
            half_width, bottom = height * (0.06 + tier_index * 0.025), top + height * 0.36
            canvas.fill_polygon(
                [(x, top), (x + half_width, bottom), (x - half_width, bottom)], colour
            )


def generate_wave(canvas: Canvas, mean_y: float, amplitude: float) -> list[Point]:
    """Returns a smooth outline across the canvas."""
    phase, frequency = canvas.random.uniform(0, math.tau), canvas.random.uniform(4, 8)
    x_values = (index / 80 for index in range(81))
    return [(x, mean_y + amplitude * math.sin(phase + frequency * x)) for x in x_values]


def roughen_outline(canvas: Canvas, outline: list[Point]) -> list[Point]:
    """Subdivides `outline` twice by midpoint displacement."""
    for _ in range(2):
        subdivided = outline[:1]
        for start, end in pairwise(outline):
            displacement = canvas.random.uniform(-0.11, 0.11) * math.dist(start, end)
            subdivided += [((start[0] + end[0]) / 2, (start[1] + end[1]) / 2 + displacement), end]
        outline = subdivided
    return outline


def fill_below(canvas: Canvas, outline: list[Point], colour: str) -> None:
    canvas.fill_polygon([*outline, (1, 1), (0, 1)], colour)


def _draw_cloud(canvas: Canvas, x: float, y: float, width: float) -> None:
    colour = mix_colours(get_sky_colour(canvas, y), canvas.palette.light, 0.6)
    canvas.fill_capsule(x, y, width, 0.034, colour)
    canvas.fill_capsule(x + width * 0.22, y - 0.026, width * 0.48, 0.05, colour)
