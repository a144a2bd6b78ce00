:root {
  color-scheme: dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
  color: #f1f5f9;
  background: #0f172a;
}
body {
  max-width: 1000px;
  margin: auto;
  padding: 16px;
}
header,
li,
label {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 16px;
}
section {
  padding: 4px 20px 16px;
  border-radius: 16px;
  background: #1e293b;
}
p,
small {
  display: block;
  color: #94a3b8;
}
strong {
  color: #f1f5f9;
  font-size: 20px;
}
a {
  color: #60a5fa;
}
ul {
  margin: 0;
  padding: 0;
}
li {
  padding: 8px 0;
  border-top: 1px solid #334155;
}
button,
select {
  margin: 2px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  color: white;
  background: #2563eb;
  cursor: pointer;
}
select,
button:disabled {
  background: #334155;
}
#problem {
  color: #f87171;
}
