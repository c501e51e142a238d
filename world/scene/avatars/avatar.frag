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
  color *= mix(vec3(1.), vec3(1.02, .9, .89), smoothstep(4., .5, length(mirrored - vec2(9.4, -5.))));

  vec2 eye = mirrored - vec2(6., 0.);
  eye.y = (eye.y + .6) / vFace.x - .6;
  // The cheek pushes the lower lid up, as in a real smile.
  float aboveLid = inside(-1.45 + eye.x * eye.x * .03 - eye.y);
  float opening = oval(eye, vec2(2.5, 2.15)) * aboveLid;
  color = mix(color, vec3(.11, .07, .07), oval(eye - vec2(.2, .45), vec2(2.75, 2.25)) * aboveLid);
  color = mix(color, mix(vec3(.97, .94, .92), vBase.rgb, .15), opening * step(.5, vFace.x));
  color = mix(color, vec3(.27, .16, .11), oval(eye - vec2(-.2, .35), vec2(1.8, 2.1)) * opening);
  color = mix(color, vec3(.07, .05, .05), oval(eye - vec2(-.2, .45), vec2(1.15, 1.35)));
  color = mix(color, vec3(1.), oval(vec2(at.x - sign(at.x) * 5.8 + .6, eye.y - 1.05), vec2(.45)));

  vec2 brow = mirrored - vec2(6.3, 4.7 + vFace.y * .4);
  brow.y += brow.x * brow.x * .07 + brow.x * .04;
  color = mix(color, vSecond.rgb, oval(brow, vec2(3., .68)));

  vec2 mouth = at - vec2(0., -8.5);
  mouth.y -= mouth.x * mouth.x * .085;
  float gap = .24 + vFace.y * 1.35;
  mouth.y += gap - .3;
  color = mix(color, vBase.rgb * vec3(.9, .72, .72) + vec3(.06, .02, .03), oval(mouth + vec2(0., .2), vec2(3.5, gap + .62)));
  float teeth = inside(gap - .95 - mouth.y) * smoothstep(.4, .7, gap);
  return mix(color, mix(vBase.rgb * vec3(.42, .2, .22), vec3(.96, .93, .9), teeth), oval(mouth, vec2(3.9, gap)));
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
