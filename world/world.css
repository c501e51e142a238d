html,
body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: transparent;
  font-family: system-ui, sans-serif;
  touch-action: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

.surface,
.surface canvas,
.name-tags {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.surface {
  cursor: grab;
  touch-action: none;
}

.surface:active {
  cursor: grabbing;
}

.name-tags {
  overflow: hidden;
  pointer-events: none;
}

.name-tag {
  position: absolute;
  top: 0;
  left: 0;
  box-sizing: border-box;
  max-width: 200px;
  padding: 0 9px;
  border: 1.5px solid color-mix(in srgb, var(--text) 25%, transparent);
  border-radius: 12px;
  background: color-mix(in srgb, var(--house) 90%, transparent);
  color: var(--text);
  font-size: 13px;
  font-weight: 600;
  line-height: 21px;
  transform-origin: 0 0;
}

.name-tag bdi {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
}

/* Points at its owner. */
.name-tag:not(.faded)::after {
  content: '';
  position: absolute;
  top: calc(100% + 1px);
  left: clamp(6px, var(--pointer) - 6px, 100% - 16px);
  width: 10px;
  height: 5px;
  background: inherit;
  clip-path: polygon(0 0, 100% 0, 50% 100%);
}

.name-tag.speaking:not(.faded)::after {
  background: var(--mint);
}

.name-tag.presenter {
  background: var(--brass);
  color: var(--house);
}

.name-tag.speaking {
  border-color: var(--mint);
  outline: 1.5px solid var(--mint);
}

.joystick {
  position: absolute;
  box-sizing: border-box;
  width: 108px;
  height: 108px;
  border: 2px solid color-mix(in srgb, var(--text) 60%, transparent);
  border-radius: 50%;
  background: color-mix(in srgb, var(--house) 50%, transparent);
  cursor: pointer;
  touch-action: none;
}

.joystick.disabled {
  opacity: 0.3;
  pointer-events: none;
}

.joystick-knob {
  position: absolute;
  inset: 28px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--text) 92%, transparent);
  pointer-events: none;
  transition: transform 120ms ease-out;
}

.joystick.held .joystick-knob {
  background: var(--text);
  transition: none;
}

@media (prefers-reduced-motion: reduce) {
  .joystick-knob {
    transition: none;
  }
}
