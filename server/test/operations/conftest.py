import pytest

from test.support.server_process import build_production_environment
from test.support.smtp_server import run_smtp_server


@pytest.fixture
async def inbox():
    async with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def environment(settings, inbox):
    return build_production_environment(settings, SMTP_PORT=inbox.port)
