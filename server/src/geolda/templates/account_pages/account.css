h2 {
  font-size: 16px;
  line-height: 22px;
}
ul,
form {
  display: grid;
  gap: 8px;
}
ul {
  padding-left: 20px;
}
form.card {
  gap: 8px;
}
form.card .button {
  margin-top: 8px;
}
footer {
  font-size: 13px;
  text-align: center;
}
a {
  color: var(--primary);
}
.card > a {
  font-weight: 600;
  margin: -11px 0;
  padding: 11px 0;
}
.status {
  background: var(--primary-tint);
  border-radius: 12px;
  padding: 14px 20px;
}
.error {
  color: var(--error);
}
