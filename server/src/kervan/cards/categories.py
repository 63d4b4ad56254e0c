"""Groups ISO 18245 merchant category codes into the categories of the spending chart."""

from collections.abc import Container
from enum import StrEnum


class SpendingCategory(StrEnum):
    GROCERIES = "groceries"
    DINING = "dining"
    TRANSPORT = "transport"
    SHOPPING = "shopping"
    BILLS = "bills"
    HEALTH = "health"
    TRAVEL = "travel"
    EDUCATION = "education"
    ENTERTAINMENT = "entertainment"
    GOLD = "gold"
    OTHER = "other"


# The first matching category applies, so the broad retail range is last.
CATEGORY_CODES: dict[SpendingCategory, Container[int]] = {
    SpendingCategory.GROCERIES: range(5411, 5500),
    SpendingCategory.DINING: range(5811, 5815),
    SpendingCategory.TRANSPORT: {4111, 4112, 4121, 4131, 4784, 4789, 5541, 5542, 5552, 7523},
    SpendingCategory.BILLS: {4814, 4816, 4899, 4900, 6300},
    SpendingCategory.HEALTH: {5912, *range(8011, 8100)},
    SpendingCategory.TRAVEL: {4411, 4511, 4722, 7011, 7512, *range(3000, 4000)},
    SpendingCategory.EDUCATION: {5942, *range(8211, 8300)},
    SpendingCategory.ENTERTAINMENT: {*range(5815, 5819), *range(7829, 8000)},
    SpendingCategory.GOLD: {5094, 5944},
    SpendingCategory.SHOPPING: range(5000, 6000),
}


def get_spending_category(merchant_category_code: int) -> SpendingCategory:
    for category, codes in CATEGORY_CODES.items():
        if merchant_category_code in codes:
            return category
    return SpendingCategory.OTHER
