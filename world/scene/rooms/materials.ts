import { DoubleSide, ShaderMaterial, type Texture } from 'three';
import type { Panorama } from './venue-art';

const PROJECT = 'gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.);';

/** The light is in the vertex colours already, so this is as cheap as a material gets. */
export const newSolidMaterial = (): ShaderMaterial =>
  new ShaderMaterial({
    vertexColors: true,
    vertexShader: /* glsl */ `
      out vec3 vColor;
      out vec3 vClip;
      void main() {
        vColor = color;
        ${PROJECT}
        vClip = gl_Position.xyw;
      }`,
    // The corners of the picture sink into plum, which draws the eye to the people in the middle.
    fragmentShader: /* glsl */ `
      in vec3 vColor;
      in vec3 vClip;
      void main() {
        vec2 fromMiddle = vClip.xy / vClip.z * vec2(.7, 1.);
        gl_FragColor = vec4(vColor * (1. - vec3(.11, .14, .125) * dot(fromMiddle, fromMiddle)), 1.);
      }`,
  });

export const newScreenMaterial = (picture: Texture): ShaderMaterial =>
  new ShaderMaterial({
    uniforms: { picture: { value: picture } },
    vertexShader: `out vec2 vUv; void main() { vUv = uv; ${PROJECT} }`,
    // The bias keeps far-off lettering sharp.
    fragmentShader: `uniform sampler2D picture; in vec2 vUv;
      void main() { gl_FragColor = texture(picture, vUv, -.6); }`,
  });

/** Looks the panorama up by the direction of view, so that it stays far away as people walk. */
export const newWindowMaterial = (
  { degrees, horizon }: Panorama,
  picture: Texture,
): ShaderMaterial =>
  new ShaderMaterial({
    uniforms: { picture: { value: picture } },
    vertexShader: `out vec3 vRay; void main() { vRay = position - cameraPosition; ${PROJECT} }`,
    fragmentShader: /* glsl */ `
      uniform sampler2D picture;
      in vec3 vRay;
      void main() {
        float around = atan(vRay.x, -vRay.z) / radians(${degrees.toFixed(1)}) + .5;
        float up = vRay.y / length(vRay.xz) + ${(1 - horizon).toFixed(2)};
        gl_FragColor = texture(picture, vec2(around, up));
      }`,
  });

/** Glows add their colour and shadows cover with theirs, so that both share one draw call. */
export const newSoftMaterial = (): ShaderMaterial =>
  new ShaderMaterial({
    transparent: true,
    premultipliedAlpha: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
    vertexShader: /* glsl */ `
      in vec4 tint;
      in vec4 blur;
      in vec2 billboard;
      out float vGlobe;
      out vec4 vTint;
      out vec4 vBlur;
      void main() {
        vTint = tint;
        vGlobe = billboard.y;
        vBlur = blur;
        vec4 seen = viewMatrix * vec4(position, 1.);
        seen.xyz += (vec3(blur.xy, 0.) - normalize(seen.xyz) * .5) * billboard.x;
        gl_Position = projectionMatrix * seen;
      }`,
    fragmentShader: /* glsl */ `
      in vec4 vTint;
      in vec4 vBlur;
      in float vGlobe;
      void main() {
        float away = min(1., length(max(abs(vBlur.xy) - vBlur.zw, 0.)));
        float near = 1. - away;
        float globe = clamp((vGlobe - away) / max(fwidth(away), .02), 0., 1.);
        vec4 glass = vec4(vec3(1., .99, .93) - vec3(0., 1.6, 4.) * away * away, 1.);
        gl_FragColor = mix(vTint * near * near * (2. - near), glass, globe);
      }`,
  });
