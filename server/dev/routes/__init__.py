"""Each module's `router` is mounted under /dev on the development API."""

from typing import Annotated

from fastapi import Depends

from dev.services import DevServices
from kervan.common.http.app import get_services

DevAppServices = Annotated[DevServices, Depends(get_services)]
