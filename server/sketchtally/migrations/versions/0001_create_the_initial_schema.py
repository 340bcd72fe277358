"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("interval_start", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "pending_image_deletions",
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("delete_after", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("image_key", name=op.f("pk_pending_image_deletions")),
    )
    op.create_index(
        op.f("ix_pending_image_deletions_delete_after"),
        "pending_image_deletions",
        ["delete_after"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "themes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("title", sa.String(length=60), nullable=False),
        sa.Column("prompt", sa.String(length=200), nullable=False),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column("prize_description", sa.String(length=200), server_default="", nullable=False),
        sa.Column(
            "daily_ideas", sa.ARRAY(sa.String(length=80)), server_default="{}", nullable=False
        ),
        sa.CheckConstraint("EXTRACT(DAY FROM month) = 1", name=op.f("ck_themes_month_first_day")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_themes")),
        sa.UniqueConstraint("month", name=op.f("uq_themes_month")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("bio", sa.String(length=160), server_default="", nullable=False),
        sa.Column("avatar_key", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "admin", name="role", native_enum=False, length=32),
            server_default="member",
            nullable=False,
        ),
        sa.Column("reminder_time", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joined_on", sa.Date(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("handle ~ '^[A-Za-z0-9_]{3,20}$'", name=op.f("ck_users_handle_format")),
        sa.CheckConstraint(
            "reminder_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'",
            name=op.f("ck_users_reminder_time_format"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_time_zone"), "users", ["time_zone"], unique=False)
    op.create_index(
        "uq_users_lower_handle", "users", [sa.literal_column("lower(handle)")], unique=True
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_members")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_blocked_id"),
        "blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.String(length=64), nullable=True),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column(
            "type",
            sa.Enum("count", "daily", name="challengetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "paused",
                "completed",
                "archived",
                name="challengestatus",
                native_enum=False,
                length=32,
            ),
            server_default="active",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("name <> ''", name=op.f("ck_challenges_name_not_empty")),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_challenges_date_order")),
        sa.CheckConstraint("target BETWEEN 1 AND 1000", name=op.f("ck_challenges_target_range")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint(
            "user_id", "client_request_id", name=op.f("uq_challenges_user_id_client_request_id")
        ),
    )
    op.create_index(
        op.f("ix_challenges_user_id_created_at_id"),
        "challenges",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "drawings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_upload_id", sa.String(length=64), nullable=True),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("average_color", sa.Text(), nullable=False),
        sa.Column("title", sa.String(length=60), server_default="", nullable=False),
        sa.Column("caption", sa.String(length=500), server_default="", nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("theme_month", sa.Date(), nullable=True),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum("visible", "removed", name="contentstatus", native_enum=False, length=32),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "EXTRACT(DAY FROM theme_month) = 1", name=op.f("ck_drawings_theme_month_first_day")
        ),
        sa.CheckConstraint(
            "like_count >= 0 AND comment_count >= 0", name=op.f("ck_drawings_counts_not_negative")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_drawings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drawings")),
        sa.UniqueConstraint(
            "user_id", "client_upload_id", name=op.f("uq_drawings_user_id_client_upload_id")
        ),
    )
    op.create_index(
        "ix_drawings_feed_all",
        "drawings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'visible'"),
    )
    op.create_index(
        "ix_drawings_feed_month",
        "drawings",
        ["theme_month", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'visible' AND theme_month IS NOT NULL"),
    )
    op.create_index(
        "ix_drawings_feed_today",
        "drawings",
        ["local_date", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'visible' AND theme_month IS NOT NULL"),
    )
    op.create_index(
        "ix_drawings_gallery",
        "drawings",
        ["user_id", "local_date", "created_at", "id"],
        unique=False,
        postgresql_include=["status", "like_count"],
    )
    op.create_index(
        "ix_drawings_removed",
        "drawings",
        ["user_id", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'visible'"),
    )
    op.create_table(
        "prize_draws",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("eligible_count", sa.Integer(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "EXTRACT(DAY FROM month) = 1", name=op.f("ck_prize_draws_month_first_day")
        ),
        sa.ForeignKeyConstraint(["run_by"], ["users.id"], name=op.f("fk_prize_draws_run_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prize_draws")),
        sa.UniqueConstraint("month", name=op.f("uq_prize_draws_month")),
    )
    op.create_index(op.f("ix_prize_draws_run_by"), "prize_draws", ["run_by"], unique=False)
    op.create_table(
        "streak_states",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_post_date", sa.Date(), nullable=True),
        sa.Column("last_run_length", sa.Integer(), server_default="0", nullable=False),
        sa.Column("current_streak", sa.Integer(), server_default="0", nullable=False),
        sa.Column("best_streak", sa.Integer(), server_default="0", nullable=False),
        sa.Column("completed_month_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_streak_states_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_streak_states")),
    )
    op.create_table(
        "user_achievements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "first_drawing",
                "streak_7",
                "streak_30",
                "month_complete",
                "drawings_100",
                "challenge_completed",
                name="achievementcode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_achievements_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "code", name=op.f("pk_user_achievements")),
    )
    op.create_table(
        "challenge_drawings",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("drawing_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_challenge_drawings_challenge_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["drawing_id"],
            ["drawings.id"],
            name=op.f("fk_challenge_drawings_drawing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge_id", "drawing_id", name=op.f("pk_challenge_drawings")),
    )
    op.create_index(
        op.f("ix_challenge_drawings_drawing_id"), "challenge_drawings", ["drawing_id"], unique=False
    )
    op.create_index(
        "ix_challenge_drawings_grid",
        "challenge_drawings",
        ["challenge_id", "local_date", "created_at", "drawing_id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drawing_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.String(length=64), nullable=True),
        sa.Column("body", sa.String(length=500), nullable=False),
        sa.Column(
            "status",
            sa.Enum("visible", "removed", name="contentstatus", native_enum=False, length=32),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("body <> ''", name=op.f("ck_comments_body_not_empty")),
        sa.ForeignKeyConstraint(
            ["drawing_id"], ["drawings.id"], name=op.f("fk_comments_drawing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_comments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "user_id", "client_request_id", name=op.f("uq_comments_user_id_client_request_id")
        ),
    )
    op.create_index(
        op.f("ix_comments_drawing_id_created_at_id"),
        "comments",
        ["drawing_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "likes",
        sa.Column("drawing_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["drawing_id"], ["drawings.id"], name=op.f("fk_likes_drawing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id")),
        sa.PrimaryKeyConstraint("drawing_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(
        op.f("ix_likes_drawing_id_created_at"), "likes", ["drawing_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "prize_draw_winners",
        sa.Column("prize_draw_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["prize_draw_id"],
            ["prize_draws.id"],
            name=op.f("fk_prize_draw_winners_prize_draw_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_prize_draw_winners_user_id")
        ),
        sa.PrimaryKeyConstraint("prize_draw_id", "user_id", name=op.f("pk_prize_draw_winners")),
    )
    op.create_index(
        op.f("ix_prize_draw_winners_user_id"), "prize_draw_winners", ["user_id"], unique=False
    )
    op.create_table(
        "theme_posts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("drawing_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["drawing_id"],
            ["drawings.id"],
            name=op.f("fk_theme_posts_drawing_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_theme_posts_user_id")),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_theme_posts")),
        sa.UniqueConstraint("drawing_id", name=op.f("uq_theme_posts_drawing_id")),
    )
    op.create_index(
        op.f("ix_theme_posts_local_date_user_id"),
        "theme_posts",
        ["local_date", "user_id"],
        unique=False,
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "remove",
                "dismiss",
                "suspend",
                name="moderationactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_by_id", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "drawing",
                "comment",
                "member",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("drawing_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["users.id"], name=op.f("fk_moderation_actions_admin_id")
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_moderation_actions_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["drawing_id"],
            ["drawings.id"],
            name=op.f("fk_moderation_actions_drawing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_moderation_actions_target_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["undone_by_id"], ["users.id"], name=op.f("fk_moderation_actions_undone_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_comment_id"), "moderation_actions", ["comment_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_drawing_id"), "moderation_actions", ["drawing_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_target_user_id"),
        "moderation_actions",
        ["target_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_type_created_at_id"),
        "moderation_actions",
        ["type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "drawing_liked",
                "drawing_commented",
                "drawing_removed",
                "comment_removed",
                "prize_draw_won",
                name="noticetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("drawing_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("month", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_notices_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["drawing_id"], ["drawings.id"], name=op.f("fk_notices_drawing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notices_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
        sa.UniqueConstraint(
            "drawing_id",
            "comment_id",
            "type",
            "user_id",
            "month",
            name="uq_notices_subject",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_notices_comment_id"), "notices", ["comment_id"], unique=False)
    op.create_index(op.f("ix_notices_drawing_id"), "notices", ["drawing_id"], unique=False)
    op.create_index(
        "ix_notices_unread",
        "notices",
        ["user_id", "type"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notices_user_id_created_at_id"),
        "notices",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(length=200), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column("action_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "drawing",
                "comment",
                "member",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("drawing_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["action_id"],
            ["moderation_actions.id"],
            name=op.f("fk_reports_action_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_reports_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["drawing_id"], ["drawings.id"], name=op.f("fk_reports_drawing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_reports_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_action_id"), "reports", ["action_id"], unique=False)
    op.create_index(op.f("ix_reports_comment_id"), "reports", ["comment_id"], unique=False)
    op.create_index(op.f("ix_reports_drawing_id"), "reports", ["drawing_id"], unique=False)
    op.create_index(
        "ix_reports_queue",
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_target_user_id"), "reports", ["target_user_id"], unique=False)
    op.create_index(
        "uq_reports_open_target_reporter",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_reports_open_target_reporter",
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_reports_target_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(
        "ix_reports_queue", table_name="reports", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_reports_drawing_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_comment_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_action_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_notices_user_id_created_at_id"), table_name="notices")
    op.drop_index(
        "ix_notices_unread", table_name="notices", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_notices_drawing_id"), table_name="notices")
    op.drop_index(op.f("ix_notices_comment_id"), table_name="notices")
    op.drop_table("notices")
    op.drop_index(op.f("ix_moderation_actions_type_created_at_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_target_user_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_drawing_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_created_at_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_comment_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_theme_posts_local_date_user_id"), table_name="theme_posts")
    op.drop_table("theme_posts")
    op.drop_index(op.f("ix_prize_draw_winners_user_id"), table_name="prize_draw_winners")
    op.drop_table("prize_draw_winners")
    op.drop_index(op.f("ix_likes_user_id"), table_name="likes")
    op.drop_index(op.f("ix_likes_drawing_id_created_at"), table_name="likes")
    op.drop_table("likes")
    op.drop_index(op.f("ix_comments_drawing_id_created_at_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index("ix_challenge_drawings_grid", table_name="challenge_drawings")
    op.drop_index(op.f("ix_challenge_drawings_drawing_id"), table_name="challenge_drawings")
    op.drop_table("challenge_drawings")
    op.drop_table("user_achievements")
    op.drop_table("streak_states")
    op.drop_index(op.f("ix_prize_draws_run_by"), table_name="prize_draws")
    op.drop_table("prize_draws")
    op.drop_index(
        "ix_drawings_removed",
        table_name="drawings",
        postgresql_where=sa.text("status <> 'visible'"),
    )
    op.drop_index(
        "ix_drawings_gallery", table_name="drawings", postgresql_include=["status", "like_count"]
    )
    op.drop_index(
        "ix_drawings_feed_today",
        table_name="drawings",
        postgresql_where=sa.text("status = 'visible' AND theme_month IS NOT NULL"),
    )
    op.drop_index(
        "ix_drawings_feed_month",
        table_name="drawings",
        postgresql_where=sa.text("status = 'visible' AND theme_month IS NOT NULL"),
    )
    op.drop_index(
        "ix_drawings_feed_all",
        table_name="drawings",
        postgresql_where=sa.text("status = 'visible'"),
    )
    op.drop_table("drawings")
    op.drop_index(op.f("ix_challenges_user_id_created_at_id"), table_name="challenges")
    op.drop_table("challenges")
    op.drop_index(op.f("ix_blocks_blocker_id_created_at_blocked_id"), table_name="blocks")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index("uq_users_lower_handle", table_name="users")
    op.drop_index(op.f("ix_users_time_zone"), table_name="users")
    op.drop_table("users")
    op.drop_table("themes")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(
        op.f("ix_pending_image_deletions_delete_after"), table_name="pending_image_deletions"
    )
    op.drop_table("pending_image_deletions")
    op.drop_table("job_runs")
