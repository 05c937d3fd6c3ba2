"""Runs infra/nginx.conf in nginx on loopback, with only its paths and ports replaced."""

import asyncio
import getpass
import json
import shutil
import ssl
import subprocess
from types import SimpleNamespace

import httpx
import pytest
from websockets.asyncio.client import connect

from tests.support.deployment import INFRA_DIRECTORY, find_free_port, wait_until_listening

pytestmark = pytest.mark.skipif(not shutil.which("nginx"), reason="nginx is not on PATH")


@pytest.fixture(scope="module")
def tls_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem"
        " -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


def write_configuration(directory, replacements):
    site = (INFRA_DIRECTORY / "nginx.conf").read_text()
    for production_value, test_value in replacements.items():
        assert production_value in site
        site = site.replace(production_value, str(test_value))
    temporary_paths = "".join(
        f"{kind}_temp_path {directory / kind};"
        for kind in ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
    )
    path = directory / "nginx.conf"
    path.write_text(
        f"daemon off; user {getpass.getuser()}; pid {directory}/nginx.pid; events {{}}"
        f"http {{ access_log off; {temporary_paths}\n{site} }}"
    )
    return path


@pytest.fixture
async def nginx(live_address, tls_directory, tmp_path):
    http_address, https_address = (f"127.0.0.1:{find_free_port()}" for _ in range(2))
    (tmp_path / "admin").mkdir()
    (tmp_path / "admin" / "index.html").write_text("console")
    replacements = {
        "127.0.0.1:8000": live_address,
        "listen 80": f"listen {http_address}",
        "listen 443": f"listen {https_address}",
        "/etc/yaylov/tls": tls_directory,
        "/var/log/nginx": tmp_path,
        "/opt/yaylov": tmp_path,
    }
    path = write_configuration(tmp_path, replacements)
    process = await asyncio.create_subprocess_exec("nginx", "-e", "stderr", "-c", path)
    tls = ssl.create_default_context(cafile=tls_directory / "fullchain.pem")
    async with httpx.AsyncClient(base_url=f"https://{https_address}", verify=tls) as client:
        await wait_until_listening(client, process)
        yield SimpleNamespace(
            client=client, tls=tls, http_address=http_address, https_address=https_address
        )
    process.terminate()
    await process.wait()


async def test_serves_the_api_over_tls_with_hsts(nginx, farmer):
    response = await nginx.client.get("/api/profile", auth=farmer.auth)

    assert response.json()["id"] == str(farmer.profile_id)
    assert response.headers["Strict-Transport-Security"] == "max-age=63072000"


async def test_redirects_http_to_https(nginx):
    response = await nginx.client.get(f"http://{nginx.http_address}/api/healthz")

    assert response.headers["Location"] == "https://yaylov.example.com/api/healthz"


async def test_serves_the_console_at_any_of_its_routes(nginx):
    response = await nginx.client.get("/reference/medications")

    assert response.text == "console"


async def test_upgrades_the_websocket(nginx, farmer):
    message = {"type": "auth", "accessToken": farmer.auth.create_access_token(), "requestId": "1"}

    async with connect(f"wss://{nginx.https_address}/api/ws", ssl=nginx.tls) as socket:
        await socket.send(json.dumps(message))
        reply = json.loads(await socket.recv())

    assert reply["type"] == "ack"


async def test_refuses_an_oversized_body_in_the_api_error_format(nginx):
    response = await nginx.client.post("/api/sync", content=bytes(12 * 1024 * 1024))

    assert (response.status_code, response.json()["reason"]) == (413, "payload_too_large")
