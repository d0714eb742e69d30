* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}
body {
  background: #f8f9fc;
  color: #1a202c;
  font:
    15px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
main {
  display: grid;
  gap: 16px;
  padding: 8px 16px 24px;
}
svg {
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  color: #fff;
  background:
    radial-gradient(circle at 88% 125%, #ffffff1f 72px, transparent 73px),
    linear-gradient(135deg, #0f3d75, #1f68bd);
}
header h1 {
  font-size: 13px;
}
header strong {
  display: block;
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.5px;
}
header span {
  padding: 4px 8px;
  border-radius: 12px;
  background: #ffc857;
  color: #1a202c;
  font-size: 12px;
  font-weight: 700;
}

form,
aside {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.number,
form button,
aside h2 {
  grid-column: 1 / -1;
}
label {
  display: block;
  margin-bottom: 8px;
  color: #4a5568;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 52px;
  padding: 0 12px;
  border: 1px solid #7c889b;
  border-radius: 14px;
  outline: 0;
  background: #fff;
  font-size: 16px;
  font-variant-numeric: tabular-nums;
}
input::placeholder {
  color: #5f6b7e;
}
input:focus {
  border-color: #1f68bd;
  box-shadow: 0 0 0 2px #b9d6f7;
}
input[aria-invalid] {
  border-color: #bf261d;
}
input + p {
  display: none;
  margin-top: 8px;
  color: #bf261d;
  font-size: 13px;
}
input[aria-invalid] + p {
  display: block;
}

button {
  min-height: 44px;
  border: 0;
  border-radius: 14px;
  background: #ebf5ff;
  color: #1f68bd;
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.7;
}
form button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  margin-top: 4px;
  background: linear-gradient(#1f68bd, #17549c);
  box-shadow: 0 6px 14px #1f68bd40;
  color: #fff;
  font-size: 16px;
  font-weight: 700;
}

aside {
  gap: 8px;
  margin-top: 8px;
  padding: 12px;
  border: 1.5px dashed #d9e0ea;
  border-radius: 16px;
}
aside h2 {
  color: #5f6b7e;
  font-size: 13px;
  text-align: center;
}

section {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 22vh 16px 0;
  text-align: center;
}
section svg {
  width: 80px;
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 50%;
  background: #edf2f7;
  color: #4a5568;
}
section h1 {
  font-size: 18px;
  font-weight: 700;
}
section p {
  color: #4a5568;
}
.paid svg {
  background: #e8f5e9;
  color: #1b7339;
}
.declined svg {
  background: #ffebee;
  color: #bf261d;
}
.timedOut svg {
  background: #fff3e0;
  color: #965000;
}
