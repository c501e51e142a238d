// Paints faces and clothes, so that they cost no triangles and read the same near and far.
uniform sampler2D wardrobe;

in vec3 vRest;
in vec3 vLight;
in vec3 vSheen;
flat in vec4 vBase;
flat in vec4 vSkin;
flat in vec4 vSecond;
flat in vec2 vFace;

float pixel;

float inside(float signedDistance) {
  return clamp(.5 - signedDistance / pixel, 0., 1.);
}

float oval(vec2 at, vec2 radii) {
  return inside((length(at / radii) - 1.) * min(radii.x, radii.y));
}

// `at` is in centimetres from the middle of the head.
vec3 face(vec2 at) {
  vec3 color = vBase.rgb;
  vec2 mirrored = vec2(abs(at.x), at.y);
  color *= mix(vec3(1.), vec3(1.03, .87, .86), smoothstep(4., .5, length(mirrored - vec2(9.4, -5.))));

  vec2 eye = mirrored - vec2(6.1, .1);
  eye.y /= vFace.x;
  float opening = oval(eye, vec2(2.55, 2.5));
  color = mix(color, vec3(.13, .08, .08), oval(eye - vec2(.12, .42), vec2(2.75, 2.55)));
  color = mix(color, vec3(.98, .96, .94), opening * step(.5, vFace.x));
  color = mix(color, vec3(.16, .1, .09), oval(eye - vec2(-.25, .2), vec2(1.85, 2.2)));
  color = mix(color, vec3(1.), oval(vec2(at.x - sign(at.x) * 5.85 + .6, eye.y - 1.), vec2(.55)));

  vec2 brow = mirrored - vec2(6.3, 5.1 + vFace.y * .4);
  brow.y += brow.x * brow.x * .07 + brow.x * .04;
  color = mix(color, vSecond.rgb, oval(brow, vec2(3., .68)));

  vec2 mouth = at - vec2(0., -8.5);
  mouth.y -= mouth.x * mouth.x * .085;
  float gap = .62 + vFace.y * 1.15;
  mouth.y += gap - .6;
  color = mix(color, vBase.rgb * vec3(.84, .58, .58), oval(mouth + vec2(0., .15), vec2(4.1, gap + .4)));
  float open = oval(mouth, vec2(3.6, gap));
  return mix(color, mix(vec3(.33, .1, .12), vec3(.98, .95, .92), inside(gap - 1.05 - mouth.y)), open);
}

void main() {
  pixel = max(.02, length(fwidth(vRest.xy)) * 70.);
  vec2 cell = vec2(vRest.x / PATTERN_width + .5, max(.01, PATTERN_top - vRest.y) / PATTERN_height);
  int paint = int(vBase.w);
  vec3 color = vBase.rgb;
  if (paint == PAINT_cloth) {
    vec2 uv = (cell + vec2(vSkin.w, step(vRest.z, 0.))) / vec2(OUTFIT_count, 2.);
    // The level is given, since derivatives jump where the front pattern meets the back.
    vec3 ink = textureLod(wardrobe, uv, log2(pixel * 4.)).rgb;
    color = mix(mix(color, vSecond.rgb, ink.r), mix(vec3(.97, .95, .92), vSkin.rgb, ink.r), ink.g);
    color *= 1. - ink.b * .85;
  } else if (paint == PAINT_face && vRest.z > 0.) {
    color = face((vRest.xy - vec2(0., HEAD_y)) * 100.);
  }
  gl_FragColor = vec4(color * vLight + vSheen, vSecond.w);
}
