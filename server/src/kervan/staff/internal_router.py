from fastapi import APIRouter

from kervan.staff import shell
from kervan.staff.registry import list_page_modules

router = APIRouter()
for module in [shell, *list_page_modules()]:
    router.include_router(module.router)
