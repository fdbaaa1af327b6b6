import time


def build_server_time_header() -> dict[str, str]:
    """Returns the header that carries the server's time, in epoch milliseconds.

    The app corrects its clock by it, and treats a response without it as a proxy's.
    """
    return {"X-Server-Time": str(round(time.time() * 1000))}
