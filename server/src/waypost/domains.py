"""Discovers the modules that each domain package provides under a conventional name."""

from importlib import import_module
from pathlib import Path
from types import ModuleType
from typing import Literal


def import_domain_modules(module_name: Literal["models", "router", "tasks"]) -> list[ModuleType]:
    """Imports `waypost.<domain>.<module_name>` for every domain that has that module."""
    paths = sorted(Path(__file__).parent.glob(f"*/{module_name}.py"))
    return [import_module(f"waypost.{path.parent.name}.{module_name}") for path in paths]
