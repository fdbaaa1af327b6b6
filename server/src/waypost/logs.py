import logging


def configure_logging() -> None:
    """Logs Waypost at INFO and libraries at WARNING: their INFO lines hold URLs and arguments."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("waypost").setLevel(logging.INFO)
