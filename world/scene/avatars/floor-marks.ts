import { PlaneGeometry, ShaderMaterial } from 'three';
import { THEME } from '~/protocol/colors';
import { glslColor } from '~/world/scene/colors';
import { Batch } from './batch';

const vertexShader = /* glsl */ `
  in vec4 place;
  in vec4 status;
  out vec2 vAt;
  flat out vec4 vStatus;
  void main() {
    vAt = position.xz * (status.x + status.y + status.z > .01 ? 1. : .7);
    vStatus = status;
    gl_Position = projectionMatrix * viewMatrix * vec4(place.xyz + vec3(vAt.x, .035, vAt.y), 1.);
  }`;

const fragmentShader = /* glsl */ `
  uniform float time;
  in vec2 vAt;
  flat in vec4 vStatus;
  float ring(float radius, float halfWidth) {
    float r = length(vAt);
    return clamp(.5 + (halfWidth - abs(r - radius)) / fwidth(r), 0., 1.);
  }
  void main() {
    float radius = .52 + .02 * sin(time * 6.);
    vec4 color = vec4(.09, .03, .08, 1.) * .5 * smoothstep(.45, .05, length(vAt));
    // A dark edge keeps the rings clear on a floor of any colour.
    float edge = max(vStatus.x * ring(radius, .06), vStatus.y * ring(.39, .036));
    color = mix(color, vec4(${glslColor(THEME.house)}, 1.), edge * .4);
    color = mix(color, vec4(${glslColor(THEME.brass)}, 1.), vStatus.y * ring(.39, .022));
    float ripple = fract(time * 2.2 + .5);
    color = mix(color, vec4(${glslColor(THEME.spotlight)}, 1.), vStatus.z * (1. - ripple * ripple) * ring(.25 + ripple * .36, .025));
    float speaking = ring(radius, .04) + .22 * ring(.24, .26);
    gl_FragColor = mix(color, vec4(${glslColor(THEME.mint)}, 1.), vStatus.x * min(1., speaking));
  }`;

/** Under each person: a shadow, and rings: mint for speaking, brass for a presenter, coral ripples for a clap. */
export function newFloorMarks(time: { value: number }): Batch {
  const material = new ShaderMaterial({
    vertexShader,
    fragmentShader,
    uniforms: { time },
    transparent: true,
    premultipliedAlpha: true,
    depthWrite: false,
  });
  const square = new PlaneGeometry(1.3, 1.3).rotateX(-Math.PI / 2);
  const marks = new Batch(square, material, ['place', 'status']);
  marks.mesh.renderOrder = 2;
  return marks;
}
