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
  border: 1.5px solid #fbf4ee40;
  border-radius: 12px;
  background: #1b1023e6;
  color: #fbf4ee;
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
  background: #6fe0b8;
}

.name-tag.presenter {
  background: #f2c572;
  color: #1b1023;
}

.name-tag.speaking {
  border-color: #6fe0b8;
  outline: 1.5px solid #6fe0b8;
}

.joystick {
  position: absolute;
  box-sizing: border-box;
  width: 108px;
  height: 108px;
  border: 2px solid #fbf4ee99;
  border-radius: 50%;
  background: #1b102380;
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
  background: #fbf4eeeb;
  pointer-events: none;
  transition: transform 120ms ease-out;
}

.joystick.held .joystick-knob {
  background: #fbf4ee;
  transition: none;
}

@media (prefers-reduced-motion: reduce) {
  .joystick-knob {
    transition: none;
  }
}
