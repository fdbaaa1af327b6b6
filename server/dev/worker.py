"""The development entry point of the worker."""

from dev.environment import apply_development_defaults
from waypost.worker import run_worker

if __name__ == "__main__":
    apply_development_defaults()
    run_worker()
