"""Scenes of buildings."""

from itertools import product

from dev.sample_photos.illustrations import elements
from dev.sample_photos.illustrations.canvas import Canvas
from dev.sample_photos.illustrations.palettes import mix_colours

WATERFRONT_Y = 0.8
WALL_COLOURS = ("#fff6e6", "#fff6e6", "#f7e3c3", "#f2c261", "#eba48b", "#9cc3d1")
ROOF_COLOURS = ("#c4552f", "#ae4624", "#d9733f")
LIT_WINDOW_COLOUR = "#ffd777"


def draw_skyline(canvas: Canvas) -> None:
    random = canvas.random
    sun_x = elements.draw_sky_with_sun(canvas)
    for proximity, max_height in ((0.0, 0.52), (0.45, 0.42), (0.9, 0.27)):
        x = random.uniform(-0.04, 0)
        while x < 1:
            width = random.uniform(0.05, 0.095)
            _draw_tower(canvas, x, width, max_height * random.uniform(0.4, 1), proximity)
            x += width + random.uniform(0, 0.015)
    _draw_waterfront(canvas, sun_x)


def draw_town(canvas: Canvas) -> None:
    random = canvas.random
    sun_x = elements.draw_sky_with_sun(canvas)
    for mean_y, proximity in ((0.5, 0.0), (0.6, 0.3)):
        outline = elements.generate_wave(canvas, mean_y, 0.05)
        elements.fill_below(canvas, outline, canvas.get_layer_colour(proximity))
    summit_x = random.uniform(0.15, 0.85)
    _draw_house(canvas, summit_x - 0.03, 0.29, width=0.06, roof_height=0.11)
    for row_index in range(4):
        half_span = 0.17 + row_index * 0.19
        x = summit_x - half_span
        while x < summit_x + half_span - 0.04:
            width = random.uniform(0.07, 0.115)
            top = 0.43 + row_index * 0.085 + random.uniform(-0.025, 0.02)
            _draw_house(canvas, x, top, width, roof_height=0.036)
            x += width
    _draw_waterfront(canvas, sun_x)


def _draw_waterfront(canvas: Canvas, sun_x: float) -> None:
    elements.draw_water(canvas, WATERFRONT_Y, sun_x)
    canvas.fill_rectangle(0, WATERFRONT_Y - 0.008, 1, 0.018, canvas.palette.foreground)
    elements.draw_sailing_boat(canvas, canvas.random.uniform(0.15, 0.85), 0.94, 0.11)


def _draw_tower(canvas: Canvas, x: float, width: float, height: float, proximity: float) -> None:
    colour, top = canvas.get_layer_colour(proximity), WATERFRONT_Y - height
    canvas.fill_rectangle(x, top, width, height, colour)
    if canvas.random.random() < 0.35:
        canvas.fill_rectangle(x + width * 0.22, top - 0.025, width * 0.56, 0.025, colour)
        canvas.fill_rectangle(x + width / 2 - 0.002, top - 0.08, 0.004, 0.06, colour)
    window_colour = mix_colours(colour, LIT_WINDOW_COLOUR, 0.2 + proximity * 0.8)
    for column_index, row_index in product(range(3), range(int(height / 0.03) - 1)):
        if canvas.random.random() < 0.5:
            window_x = x + width * (0.17 + column_index * 0.26)
            window_y = top + 0.02 + row_index * 0.03
            canvas.fill_rectangle(window_x, window_y, width * 0.13, 0.013, window_colour)


def _draw_house(canvas: Canvas, x: float, top: float, width: float, roof_height: float) -> None:
    random, height = canvas.random, WATERFRONT_Y - top
    wall_colour = canvas.apply_lighting(random.choice(WALL_COLOURS))
    shadow_colour = mix_colours(wall_colour, canvas.palette.foreground, 0.2)
    canvas.fill_rectangle(x, top, width, height, shadow_colour)
    canvas.fill_rectangle(x, top + 0.007, width * 0.84, height, wall_colour)
    inset = width * (0.5 if roof_height > width else random.choice((0.16, 0.5)))
    ridge = [(x + inset, top - roof_height), (x + width - inset, top - roof_height)]
    roof_colour = canvas.apply_lighting(random.choice(ROOF_COLOURS))
    canvas.fill_polygon([(x - 0.005, top), *ridge, (x + width + 0.005, top)], roof_colour)
    for column_index, row_index in product(range(3), range(int(height / 0.045))):
        is_lit = canvas.is_night and random.random() < 0.5
        colour = LIT_WINDOW_COLOUR if is_lit else canvas.get_layer_colour(0.8)
        window_x = x + width * (0.12 + column_index * 0.24)
        canvas.fill_rectangle(window_x, top + 0.022 + row_index * 0.045, width / 9, 0.022, colour)
