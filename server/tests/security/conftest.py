from tests.permissions.conftest import scenario

__all__ = ["scenario"]
