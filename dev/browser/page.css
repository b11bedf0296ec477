html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
/* As on a phone: scroll bars take no width, a field shows focus by its caret, and no line starts with っ or ー. */
* {
  scrollbar-width: none;
  line-break: strict;
}
input:not([type='checkbox']),
textarea,
[aria-label='シートを閉じる'] {
  outline: none;
}
/* As on a phone, a covered screen keeps its layout, and so its lists keep their place. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
.waiting {
  margin: auto;
  color: #5a6170;
}

.desk {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #e4e6eb;
  color: #1a1d24;
  font-size: 14px;
}
.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 32px);
  border-radius: 28px;
  box-shadow: 0 0 0 6px #1a1d24;
  background: #fff;
}
.desk aside {
  width: 280px;
}
.desk h1 {
  font-size: 17px;
  font-weight: 700;
}
.desk h2 {
  margin: 20px 0 8px;
  font-weight: 700;
}
.desk p,
.desk label {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  min-height: 30px;
}
.desk :is(button, a, select) {
  padding: 5px 8px;
  border: 1px solid #7f8694;
  border-radius: 6px;
  background: #fff;
}
