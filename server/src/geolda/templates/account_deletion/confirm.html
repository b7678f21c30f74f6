{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("Delete this account?", "이 계정을 삭제할까요?") }}{% endblock %}
{% block body %}
<p class="status"><strong>{{ display_name }}</strong><br />{{ translate("Deletion can’t be undone.", "삭제하면 되돌릴 수 없습니다.") }}</p>
{% include "account_deletion/consequences.html" %}
{{ render_token_form("/account-deletion/confirm", translate("Delete my account", "계정 삭제"), is_destructive=true) }}
{% endblock %}
