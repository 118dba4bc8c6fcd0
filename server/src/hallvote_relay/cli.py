"""The `hallvote-relay` command."""

import asyncio
import json
import sys
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from hallvote_relay.app import create_openapi_document
from hallvote_relay.database import Database
from hallvote_relay.errors import RelayError, create_validation_error
from hallvote_relay.logs import configure_logging
from hallvote_relay.operators import accounts, groups
from hallvote_relay.server import run_server
from hallvote_relay.settings import Settings

cli = typer.Typer(help="The Hallvote relay.", add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def serve(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and the socket until SIGTERM or SIGINT."""
    run_server(_initialize_process(), host, port)


@cli.command()
def create_operator(
    email: str,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create an operator's account."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        operator = accounts.NewOperator(email=email, password=password)
    except ValidationError as error:
        sys.exit(create_validation_error(error.errors()).body.message)
    _run_with_database(lambda database: accounts.create_operator(database, operator))


@cli.command()
def delete_operator(email: str) -> None:
    """Delete an operator's account, which also invalidates its access tokens."""
    _run_with_database(lambda database: accounts.delete_operator(database, email))


@cli.command()
def reset_epochs() -> None:
    """Make every phone synchronise from the start. Run this after restoring a backup."""
    _run_with_database(groups.reset_epochs)


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document. This needs no database."""
    output_path.write_text(json.dumps(create_openapi_document(), indent="\t") + "\n")


def _initialize_process() -> Settings:
    """Load the settings and configure logging, or exit with the invalid variables' names."""
    try:
        settings = Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"{'.'.join(map(str, detail['loc'])).upper() or 'Settings'}: {detail['msg']}"
                for detail in error.errors()
            )
        )
    configure_logging(settings.log_level)
    return settings


def _run_with_database(operation: Callable[[Database], Awaitable[None]]) -> None:
    async def run_operation(settings: Settings) -> None:
        async with aclosing(Database(settings)) as database:
            await operation(database)

    try:
        asyncio.run(run_operation(_initialize_process()))
    except RelayError as error:
        sys.exit(error.body.message)
