import json
import subprocess
import sys
from email import message_from_bytes, policy
from pathlib import Path

import pytest
from typer.testing import CliRunner

from jornada.cli import cli
from jornada.production.environment import create_services, load_settings
from tests.support.deployment import build_environment, build_variables

DEVELOPMENT_DIRECTORY = Path(__file__).parents[3] / "dev" / "server"


@pytest.fixture
def variables(server, settings, tmp_path, monkeypatch):
    """Sets this process's environment to a complete production configuration."""
    variables = build_variables(tmp_path, settings.database_url, settings.redis_url)
    variables["redis_namespace"] = settings.redis_namespace
    monkeypatch.chdir(tmp_path)
    for name, value in build_environment(variables).items():
        monkeypatch.setenv(name, value)
    return variables


def run_python(code, variables):
    command = [sys.executable, "-c", code]
    return subprocess.run(
        command, env=build_environment(variables), capture_output=True, text=True, check=False
    )


@pytest.mark.parametrize("entry_point", ["api", "worker"])
def test_entry_point_refuses_to_start_without_its_secret(variables, entry_point):
    result = run_python(f"import jornada.production.{entry_point}", {**variables, "secret_key": ""})

    assert result.returncode == 1
    assert "SECRET_KEY: Field required" in result.stderr


def test_short_secret_is_refused_without_being_printed(variables, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)


def test_file_store_must_be_chosen(variables, monkeypatch):
    monkeypatch.delenv("MEDIA_DIRECTORY")

    with pytest.raises(SystemExit, match="MEDIA_DIRECTORY and S3_BUCKET"):
        create_services(load_settings())


def test_production_imports_no_development_module_even_where_it_could(variables):
    code = "import sys, jornada.cli, jornada.production.api, jornada.production.worker; print(*sys.modules)"

    module_names = run_python(code, {**variables, "pythonpath": DEVELOPMENT_DIRECTORY}).stdout.split()

    assert "jornada.app" in module_names
    assert [name for name in module_names if name.startswith("jornada_dev")] == []


def test_production_api_has_no_test_login_and_accepts_no_purchase(deployment):
    api = deployment.start_api()
    owner = api.create_owner(plan="free")

    purchase = owner.request("POST", "/workspaces/{workspace_id}/purchases", json={"receipt": "forged"})

    assert api.client.post("/dev/sessions", json={"email": owner.email}).status_code == 404
    assert purchase.json()["code"] == "purchases_unavailable"
    assert owner.pull()["workspace"]["plan"] == "free"


def test_code_that_is_sent_over_smtp_signs_in(deployment, tmp_path):
    port = deployment.settings.smtp_port
    options = ["--nosetuid", f"--listen=127.0.0.1:{port}", "--class=aiosmtpd.handlers.Mailbox", "mailbox"]
    deployment.start_module("aiosmtpd", *options, port=port)
    client = deployment.start_api().client
    request = {"email": "ana@example.com", "language": "es"}

    client.post("/auth/request", json=request).raise_for_status()

    [path] = (tmp_path / "mailbox" / "new").iterdir()
    code = message_from_bytes(path.read_bytes(), policy=policy.default)["Subject"][:6]
    assert (
        client.post("/auth/verify", json={**request, "code": code, "device_name": "Web"}).status_code == 200
    )


def test_request_is_logged_as_json_without_its_token_or_query(deployment):
    api = deployment.start_api()
    user = api.sign_in()

    request_id = user.request("GET", "/me?text=private").headers["X-Request-ID"]

    log = api.process.log_path.read_text()
    [line] = [json.loads(line) for line in log.splitlines() if request_id in line]
    assert (line["route"], line["status"]) == ("/me", 200)
    assert user.access_token not in log
    assert "private" not in log


@pytest.mark.parametrize(
    ("arguments", "expected_plan"),
    [(["pro"], "pro"), (["pro", "--until", "2020-01-01"], "pro_trial"), (["free"], "free")],
)
def test_operator_sets_the_plan_of_a_workspace_on_trial(server, variables, arguments, expected_plan):
    owner = server.create_owner(plan="free")
    owner.request("POST", "/workspaces/{workspace_id}/trial").raise_for_status()

    CliRunner().invoke(cli, ["set-plan", owner.workspace_id, *arguments])

    assert owner.pull()["workspace"]["plan"] == expected_plan


def test_operator_finds_a_workspace_by_its_owner(owner, variables):
    output = CliRunner().invoke(cli, ["list-workspaces", owner.email.upper()]).output

    assert output == f"{owner.workspace_id}\tpro\tRibera Works\n"


def test_operator_marks_support_staff(owner, variables):
    CliRunner().invoke(cli, ["set-support-staff", owner.email])

    assert owner.request("GET", "/me").json()["is_support_staff"]


def test_command_names_an_unknown_account(variables):
    result = CliRunner().invoke(cli, ["set-support-staff", "nobody@example.com"])

    assert result.exit_code == 1
    assert "No account has the address nobody@example.com" in result.output
