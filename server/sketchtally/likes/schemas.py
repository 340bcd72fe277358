from sketchtally.core.schemas import Schema


class LikeState(Schema):
    like_count: int
    is_liked: bool
