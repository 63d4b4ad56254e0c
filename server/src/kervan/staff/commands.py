from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer

from kervan.auth.passwords import hash_password_sync
from kervan.common.errors import ApiError
from kervan.common.services import create_production_services
from kervan.staff import users
from kervan.staff.models import StaffRole

commands = typer.Typer()

# The password is prompted for, to keep it out of the shell history and the process list.
PasswordPrompt = Annotated[
    str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True, hidden=True)
]


@commands.command()
def create_staff_user(
    username: str,
    name: Annotated[str, typer.Option(help="Full name.")],
    phone: Annotated[str, typer.Option(help="Mobile number that receives one-time codes.")],
    password: PasswordPrompt,
    roles: Annotated[
        list[StaffRole] | None,
        typer.Option("--role", help="Repeat it for several roles. Without it, every role."),
    ] = None,
) -> None:
    """Create an account for the staff console. Asks for its password."""
    services = create_production_services()
    with _report_errors():
        profile = users.StaffProfile(
            username=username, name=name, phone=phone, roles=roles or list(StaffRole)
        )
        users.validate_staff_password(password, username)
        password_hash = hash_password_sync(services.settings, password)
        services.run_in_transaction_sync(users.create_staff_user, profile, password_hash)
    typer.echo(f"Created the staff user {username} with the roles {', '.join(profile.roles)}.")


@commands.command()
def set_staff_roles(username: str, roles: list[StaffRole]) -> None:
    """Replace a staff user's roles. It applies from their next request."""
    services = create_production_services()
    with _report_errors():
        services.run_in_transaction_sync(users.set_staff_roles, username, roles)
    typer.echo(f"{username} now has the roles {', '.join(roles)}.")


@commands.command()
def reset_staff_password(username: str, password: PasswordPrompt) -> None:
    """Replace a staff user's password, clear their sign-in lock and end their session."""
    services = create_production_services()
    with _report_errors():
        users.validate_staff_password(password, username)
        password_hash = hash_password_sync(services.settings, password)
        services.run_in_transaction_sync(users.replace_staff_password, username, password_hash)
    typer.echo(f"Replaced the password of {username}.")


@commands.command()
def deactivate_staff_user(username: str) -> None:
    """End a staff user's access at once. Their audit trail stays."""
    services = create_production_services()
    with _report_errors():
        services.run_in_transaction_sync(users.deactivate_staff_user, username)
    typer.echo(f"Deactivated {username}.")


@contextmanager
def _report_errors() -> Iterator[None]:
    try:
        yield
    except (ValueError, ApiError) as error:
        raise typer.BadParameter(str(error)) from error
