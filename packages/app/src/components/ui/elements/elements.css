/* React Native's defaults. :where() lets any style given to an element win over them. */
:where(.frame, .words) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
}
:where(.frame) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}
:where(.words) {
  font-family: inherit;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
:where(.clamped) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
}
:where(button.frame) {
  background: none;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}
:where(button.frame:disabled) {
  cursor: default;
}
button.frame:enabled:active {
  opacity: 0.65;
}
