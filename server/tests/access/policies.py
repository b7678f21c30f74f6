from typing import NamedTuple

ALLOWED = "allowed"


class AccessPolicy(NamedTuple):
    """The outcome for each viewer: ALLOWED or an error code.

    The browse-only and hidden viewers own the target, so only their account state refuses them.
    """

    guest: str
    browse_only: str
    hidden: str
    unrelated: str
    owner: str
    moderator: str


def build_uniform_policy(outcome):
    return AccessPolicy(*[outcome] * len(AccessPolicy._fields))


def refuse_non_owners(policy, error_code):
    return policy._replace(unrelated=error_code, moderator=error_code)


PUBLIC = build_uniform_policy(ALLOWED)
SIGNED_IN = PUBLIC._replace(guest="unauthenticated")
NOT_HIDDEN = SIGNED_IN._replace(hidden="accountHidden")
ACTIVE = NOT_HIDDEN._replace(browse_only="browseOnly")

OWNER = refuse_non_owners(SIGNED_IN, "notFound")
ACTIVE_OWNER = refuse_non_owners(ACTIVE, "notFound")
ACTIVE_SELLER = refuse_non_owners(ACTIVE, "forbidden")
HIGHEST_BIDDER = refuse_non_owners(ACTIVE, "notHighestBidder")
MODERATOR = ACTIVE._replace(unrelated="forbidden", owner="forbidden")
BROWSE_ONLY = build_uniform_policy("invalidState")._replace(
    guest="unauthenticated", browse_only=ALLOWED
)

# Signing in is no substitute for the credential that these routes take.
LINK_TOKEN = build_uniform_policy("notFound")
REFRESH_TOKEN = build_uniform_policy("unauthenticated")
RESET_CODE = build_uniform_policy("invalidResetCode")
