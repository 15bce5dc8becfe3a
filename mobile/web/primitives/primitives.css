/* React Native's defaults. `:where` has no weight, so every style of the app overrides them. */
:where(.view, .text) {
  position: relative;
  box-sizing: border-box;
  border: 0 solid;
}

:where(.view) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.text) {
  display: inline;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line) {
  overflow: clip;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.clamped) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
}

:where(.pressable) {
  margin: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
  -webkit-user-select: none;
}

.pressable:disabled {
  cursor: default;
}

/* Without a transition, which would rebuild the page's layers while the tap is being answered. */
.pressable:enabled:is([data-pressed], :focus-visible:active) {
  scale: var(--press-scale);
}

@media (prefers-reduced-motion) {
  .pressable:enabled:is([data-pressed], :focus-visible:active) {
    scale: none;
    opacity: var(--press-opacity);
  }
}
