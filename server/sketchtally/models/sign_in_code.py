from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sketchtally.models.base import Base


class SignInCode(Base):
    """An unused sign-in code. The address and the code are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
