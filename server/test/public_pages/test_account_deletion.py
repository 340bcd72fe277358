from unittest.mock import AsyncMock

from sketchtally.core.errors import ErrorCode, ServiceUnavailableError
from test.support.api.auth import receive_code, verify_code
from test.support.api.drawings import post_drawing


async def submit_email(client, email):
    return await client.post("/delete-account", data={"email": email})


async def submit_code(client, email, code):
    return await client.post("/delete-account/confirm", data={"email": email, "code": code})


async def test_mailed_code_deletes_the_account_and_its_images(client, member, mailer, image_store):
    await post_drawing(member)
    await submit_email(client, f" {member.email.upper()}")

    response = await submit_code(client, member.email, mailer.get_last_code())

    assert "Your account is deleted" in response.text
    assert (await member.client.get("/me")).status_code == 401
    assert image_store.images == {}


async def test_sign_in_code_cannot_delete_an_account(client, member, mailer):
    code = await receive_code(client, mailer, member.email)

    response = await submit_code(client, member.email, code)

    assert "Code not valid" in response.text
    assert (await member.client.get("/me")).status_code == 200


async def test_deletion_code_cannot_sign_in(client, member, mailer):
    await submit_email(client, member.email)

    assert (await verify_code(client, mailer.get_last_code(), member.email)).status_code == 400


async def test_wrong_codes_share_the_limit_of_sign_in(client, member, mailer):
    await submit_email(client, member.email)
    await verify_code(client, "0", member.email)
    for _ in range(4):
        await submit_code(client, member.email, "0")

    response = await submit_code(client, member.email, mailer.get_last_code())

    assert response.status_code == 429
    assert "Please wait 15 min" in response.text


async def test_code_form_is_the_same_for_an_unknown_address(client, member):
    known_page = (await submit_email(client, member.email)).text
    unknown_page = (await submit_email(client, "unknown@example.com")).text

    assert unknown_page == known_page.replace(member.email, "unknown@example.com")


async def test_verified_address_without_an_account_has_nothing_to_delete(client, mailer):
    await submit_email(client, "unknown@example.com")

    response = await submit_code(client, "unknown@example.com", mailer.get_last_code())

    assert "Nothing to delete" in response.text


async def test_malformed_address_stays_in_the_field_as_text(client):
    response = await submit_email(client, 'moss">')

    assert "Enter an address like" in response.text
    assert 'value="moss&#34;&gt;"' in response.text


async def test_mail_failure_is_shown_on_the_form(client, mailer):
    mailer.send_mail = AsyncMock(
        side_effect=ServiceUnavailableError(ErrorCode.MAIL_UNAVAILABLE, "")
    )

    response = await submit_email(client, "moss@example.com")

    assert response.status_code == 503
    assert "We couldn’t send the email" in response.text
