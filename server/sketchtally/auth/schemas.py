from sketchtally.core.schemas import Schema


class TokenPair(Schema):
    access_token: str
    refresh_token: str
