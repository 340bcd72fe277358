import pytest


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/prize-draw-rules"])
async def test_policy_names_the_configured_operator(client, settings, path):
    settings.operator_name, settings.operator_email = "Pen & Ink Ltd", "hello@example.com"

    response = await client.get(path)

    assert "run by Pen &amp; Ink Ltd" in response.text
    assert ">hello@example.com</a>" in response.text
