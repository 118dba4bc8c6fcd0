"""Runs the installed commands as child processes."""

import asyncio
import json
import os
import subprocess
import sys
import tempfile
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from prometheus_client.parser import text_string_to_metric_families

from hallvote_relay.settings import Settings
from tests.support.polling import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
RELAY_COMMAND = Path(sys.executable).with_name("hallvote-relay")


def create_environment(**settings: object) -> dict[str, str]:
    """Return this process's environment with `settings` as the only relay settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | {name.upper(): str(value) for name, value in settings.items()}


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env=create_environment(database_url=database_url),
        check=True,
    )


def run_cli(
    *arguments: str, stdin: str = "", **settings: object
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [RELAY_COMMAND, *arguments],
        env=create_environment(**settings),
        input=stdin,
        capture_output=True,
        text=True,
    )


@dataclass
class RelayProcess:
    process: asyncio.subprocess.Process
    port: int
    http: httpx.AsyncClient
    log_path: Path

    async def is_healthy(self) -> bool:
        try:
            return (await self.http.get("/health")).is_success
        except httpx.TransportError:
            return False

    async def read_metric(self, name: str, **labels: str) -> float:
        families = text_string_to_metric_families((await self.http.get("/metrics")).text)
        return sum(
            sample.value
            for family in families
            for sample in family.samples
            if sample.name == name and sample.labels == labels
        )


@asynccontextmanager
async def start_relay_process(**settings: object) -> AsyncIterator[RelayProcess]:
    """Serve on a free loopback port, and yield once the health check passes."""
    with tempfile.NamedTemporaryFile(suffix=".log") as log_file:
        log_path = Path(log_file.name)
        process = await asyncio.create_subprocess_exec(
            *(RELAY_COMMAND, "serve", "--port", "0"),
            env=create_environment(**settings),
            stdout=log_file,
            stderr=log_file,
        )
        try:
            port = await _read_port(log_path)
            async with httpx.AsyncClient(
                base_url=f"http://127.0.0.1:{port}",
                timeout=TIMEOUT_SECONDS,
                # A reused connection could meet the server's idle timeout in mid-request.
                limits=httpx.Limits(max_keepalive_connections=0),
                trust_env=False,
            ) as http:
                server = RelayProcess(process, port, http, log_path)
                await wait_until(server.is_healthy)
                yield server
        finally:
            await stop_process(process)
            sys.stderr.write(await asyncio.to_thread(log_path.read_text))


async def stop_process(process: asyncio.subprocess.Process) -> None:
    if process.returncode is None:
        process.terminate()
    await process.wait()


async def _read_port(log_path: Path) -> int:
    async def has_first_line() -> bool:
        return "\n" in await asyncio.to_thread(log_path.read_text)

    await wait_until(has_first_line)
    first_line, *_ = (await asyncio.to_thread(log_path.read_text)).splitlines()
    return int(json.loads(first_line)["port"])
