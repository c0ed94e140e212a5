"""The report's palette, which is the app's light theme."""

WHITE = "#FFFFFF"
TEXT = "#1D283A"
SECONDARY = "#344256"
MUTED = "#5C6B7F"
BORDER = "#E1E7EF"
STRONG_BORDER = "#B6C2D2"
TILE = "#F4F6FA"
TOTAL_ROW = "#EBEFF5"
SUCCESS = "#15733A"
SUCCESS_TINT = "#E3F6E9"
WARNING = "#9A4A06"
WARNING_TINT = "#FEF3D7"
DANGER = "#C11F1F"

# Below this relative luminance, white has a higher contrast than `TEXT`.
MAX_DARK_LUMINANCE = 0.22


def get_contrasting_color(background_color: str) -> str:
    """Return the text colour for `background_color`, by WCAG's relative luminance."""
    channels = [byte / 255 for byte in bytes.fromhex(background_color[1:])]
    red, green, blue = (c / 12.92 if c <= 0.04045 else ((c + 0.055) / 1.055) ** 2.4 for c in channels)
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return WHITE if luminance < MAX_DARK_LUMINANCE else TEXT
