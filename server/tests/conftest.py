from geolda.users.password_hashing import PASSWORD_CONTEXT

pytest_plugins = [
    "tests.support.account_closure",
    "tests.support.application",
    "tests.support.chat",
    "tests.support.database",
    "tests.support.events",
    "tests.support.factories",
    "tests.support.trades",
    "tests.support.websockets",
]

# The minimum bcrypt cost; the production cost would add a quarter second to each hash.
PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)
