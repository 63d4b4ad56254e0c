.field,
.field label {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.field label > span {
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}
.field small {
  font-size: 13px;
}
.field :is(input, select, textarea) {
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--control-border);
  border-radius: 6px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
.field ::placeholder {
  color: var(--muted);
}
.field [aria-invalid] {
  border-color: var(--negative);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.checkbox [aria-invalid] {
  outline: 2px solid var(--negative);
}
.button,
.button:hover {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: 6px;
  background: none;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  opacity: 0.88;
}
.button:active {
  opacity: 0.7;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.secondary {
  border-color: var(--control-border);
  background: var(--surface);
  color: var(--text);
}
.button.danger {
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--negative);
}
.button.link {
  min-height: 36px;
  padding: 0;
  color: var(--primary);
  white-space: nowrap;
}

.banner,
.badge {
  background: color-mix(in srgb, currentColor 12%, transparent);
}
.banner {
  padding: 12px 16px;
  border-radius: 8px;
  font-weight: 500;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.empty {
  padding: 28px 16px;
  text-align: center;
}
.details div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
}
.details div + div,
tbody tr {
  border-top: 1px solid var(--border);
}
.details dt {
  flex: 1 1 0;
  min-width: 28%;
  color: var(--muted);
}
.details dd {
  min-width: 0;
  font-weight: 600;
  text-align: end;
}
.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  padding: 0 16px 8px 0;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  text-align: start;
}
td {
  padding: 12px 16px 12px 0;
}
:is(th, td):last-child {
  padding-right: 0;
  text-align: end;
}
.numeric {
  text-align: end;
  white-space: nowrap;
}
.ledger td {
  padding-block: 8px;
}
.ledger thead .numeric {
  width: 18%;
}
.ledger tbody th {
  padding-top: 16px;
  text-align: start;
}
.ledger tfoot {
  border-top: 2px solid var(--control-border);
  font-weight: 600;
}
.balance-side {
  display: inline-block;
  width: 2.2ch;
  text-align: start;
}
.row-actions {
  display: flex;
  justify-content: end;
  gap: 8px;
}
.row-actions form {
  display: block;
}
.nowrap {
  white-space: nowrap;
}
.key-figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}
.key-figures .card {
  gap: 2px;
}
.amount {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.figures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.figures img {
  width: 100%;
  aspect-ratio: 1.586;
  border-radius: 8px;
  background: var(--fill);
  object-fit: contain;
}
.figures figcaption {
  color: var(--muted);
  font-size: 13px;
}
iframe {
  width: 100%;
  height: 480px;
  border: 0;
  border-radius: 8px;
  background: var(--brand);
}
.tabs {
  display: flex;
  gap: 24px;
  overflow-x: auto;
  border-bottom: 1px solid var(--border);
}
.tabs a {
  padding: 12px 0 10px;
  border-bottom: 2px solid transparent;
  color: var(--muted);
  text-decoration: none;
  white-space: nowrap;
}
.tabs a:hover,
.tabs a[aria-current] {
  color: var(--text);
}
.tabs a[aria-current] {
  border-color: var(--primary);
}
.message {
  display: grid;
  gap: 4px;
  justify-self: start;
  max-width: 88%;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--fill);
}
.message p {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.message.from-bank {
  justify-self: end;
  background: color-mix(in srgb, var(--primary) 12%, transparent);
}
@media (min-width: 1100px) {
  .columns.wide-first {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}
.card.narrow {
  max-width: 560px;
}
