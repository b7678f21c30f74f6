:root {
  color-scheme: light dark;
  --background: #f5f6fa;
  --surface: #ffffff;
  --surface-variant: #f0f0f4;
  --outline: #e8e8ec;
  --text: #1a1a2e;
  --secondary-text: #6a6a7e;
  --primary: #1565c0;
  --primary-tint: #e6f1fc;
  --on-primary: #ffffff;
  --price: #c2410c;
  --error: #c62828;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0d0d;
    --surface: #1a1a1a;
    --surface-variant: #222222;
    --outline: #2e2e2e;
    --text: #f5f5f5;
    --secondary-text: #b0b0b0;
    --primary: #42a5f5;
    --primary-tint: #13283a;
    --on-primary: #00182a;
    --price: #ff8a3d;
    --error: #ff6b6b;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
main {
  display: grid;
  gap: 16px;
  margin: 0 auto;
  max-width: 480px;
  padding: 16px 16px 40px;
}
header {
  align-items: center;
  color: var(--primary);
  display: flex;
  font-size: 22px;
  font-weight: 700;
  gap: 8px;
  padding: 8px 0;
}
h1 {
  font-size: 24px;
  line-height: 30px;
}
label {
  font-weight: 600;
}
input {
  background: var(--surface);
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  color: inherit;
  font: inherit;
  font-size: 16px;
  min-height: 48px;
  padding: 0 14px;
  width: 100%;
}
.card {
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: 12px;
  display: grid;
  gap: 12px;
  padding: 20px;
}
.secondary {
  color: var(--secondary-text);
}
.button {
  background: var(--primary);
  border: 0;
  border-radius: 12px;
  color: var(--on-primary);
  cursor: pointer;
  display: block;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  padding: 13px 20px;
  text-align: center;
  text-decoration: none;
  width: 100%;
}
.button.destructive {
  background: var(--error);
}
