"""Requests that sign in and out."""

EMAIL = "ink@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/request-code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def receive_code(client, mailer, email=EMAIL):
    (await request_code(client, email)).raise_for_status()
    return mailer.get_last_code()


async def sign_in(client, mailer, email=EMAIL):
    response = await verify_code(client, await receive_code(client, mailer, email), email)
    return response.raise_for_status().json()


async def sign_out(client, tokens):
    return await client.post("/auth/signout", json={"refreshToken": tokens["refreshToken"]})


def build_auth_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}
