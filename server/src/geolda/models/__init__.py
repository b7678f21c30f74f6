"""SQLAlchemy tables, one module per entity."""

import importlib
import pkgutil

from sqlalchemy import MetaData

from geolda.models.base import Base


def load_metadata() -> MetaData:
    """Import every model module and return the complete schema."""
    for module in pkgutil.iter_modules(__path__):
        importlib.import_module(f"{__name__}.{module.name}")
    return Base.metadata
