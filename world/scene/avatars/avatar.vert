// Poses and lights one vertex of one avatar. The upper-case names come from avatar-material.ts.
uniform float time;

in vec3 rig; // bone, paint, shade
in vec4 place; // x, y, z, yaw
in vec4 motion; // stride phase, stride, clap, talk
in vec4 skin; // colour, build from -1 to 1
in vec4 hair; // colour, seed
in vec4 primary; // colour, outfit
in vec4 secondary; // colour, opacity

out vec3 vRest;
out vec3 vLight;
out vec3 vSheen;
flat out vec4 vBase; // colour, paint
flat out vec4 vSkin; // colour, outfit
flat out vec4 vSecond; // the second colour or the brows' colour, opacity
flat out vec2 vFace; // how open the eyes and the mouth are

vec3 p;
vec3 n;

vec2 turned(vec2 v, float angle) {
  float c = cos(angle), s = sin(angle);
  return vec2(c * v.x - s * v.y, s * v.x + c * v.y);
}

// A positive angle swings a hanging limb backwards.
void pitch(float pivotY, float angle) {
  p.yz = turned(p.yz - vec2(pivotY, 0.), angle) + vec2(pivotY, 0.);
  n.yz = turned(n.yz, angle);
}

void yaw(float pivotX, float angle) {
  p.zx = turned(p.zx - vec2(0., pivotX), angle) + vec2(0., pivotX);
  n.zx = turned(n.zx, angle);
}

void roll(vec2 pivot, float angle) {
  p.xy = turned(p.xy - pivot, angle) + pivot;
  n.xy = turned(n.xy, angle);
}

void pose(int bone) {
  float side = sign(p.x), build = skin.w;
  float phase = motion.x, stride = motion.y, clap = motion.z, talk = motion.w;
  float t = time + hair.w * 40.;
  float swing = sin(phase) * stride;
  float girth = 1. + build * (build > 0. ? .17 : .11);
  // A third of people stand with their hands folded, until they walk, talk or clap.
  float folded = step(.66, hair.w) * (1. - min(1., stride * 3. + talk + clap));

  if (bone == BONE_upperArm || bone == BONE_forearm) {
    float armX = side * JOINT_armX * girth;
    p.x = armX + (p.x - side * JOINT_armX) * (1. + build * .12);
    p.z *= 1. + build * .12;
    float gesture = talk * (1. - stride) * (.55 + .3 * side + .25 * sin(t * 2.3 + side));
    float bend = .16 + stride * .5 + max(0., swing * side) * .35 + gesture * 1.1 + folded * .75;
    if (bone == BONE_forearm) pitch(JOINT_elbow, -mix(bend, 1.55, clap));
    pitch(JOINT_shoulder, mix(.04 - swing * side * .55 + .02 * sin(t * 1.3) - folded * .2, -.78, clap));
    yaw(armX, -side * (clap * (.3 + build * .09 + .24 * sin(t * 21.)) + folded * (.68 + build * .13)));
    roll(vec2(armX, JOINT_shoulder), side * .085 * (1. - clap - folded));
  } else if (bone != BONE_head) {
    float waist = smoothstep(.26, 0., abs(p.y - 1.));
    p.x *= girth + build * .08 * waist;
    p.z *= girth + max(0., build) * .2 * waist;
  }

  if (bone == BONE_shin) pitch(JOINT_knee, stride * (.1 + .85 * max(0., -cos(phase + .5) * side)));
  if (bone == BONE_shin || bone == BONE_thigh) {
    pitch(JOINT_hip, swing * side * .55 - stride * .12);
  } else {
    if (bone == BONE_skirt) p.z += (.03 - swing * p.x * .75) * stride + p.z * abs(swing) * .25;
    if (bone == BONE_head) {
      pitch(JOINT_neck, .02 * sin(t * .9) + talk * .05 * sin(t * 5.) - .04);
      yaw(0., (1. - stride) * .22 * sin(t * .37) * sin(t * .23));
    }
    yaw(0., swing * .09);
    p.y += .004 * sin(t * 1.7) * step(JOINT_hip + .1, p.y);
    pitch(JOINT_hip, stride * .06);
  }
  p.x += p.y * .009 * sin(t * .6);
  p.y += stride * .02 * (cos(phase * 2.) - .4);
  yaw(0., place.w);
}

vec3 colorOf(int paint) {
  if (paint == PAINT_skin || paint == PAINT_face) return skin.rgb;
  if (paint == PAINT_hair) return hair.rgb + .03;
  if (paint == PAINT_secondary) return secondary.rgb;
  if (paint == PAINT_white) return vec3(.97, .95, .92);
  if (paint == PAINT_shoe) return vec3(.24, .15, .13);
  if (paint != PAINT_trousers) return primary.rgb;
  // Pale trousers go with a dark top, and dark ones with a bright top.
  bool darkTop = dot(primary.rgb, vec3(.3, .55, .15)) < .3;
  return darkTop ? vec3(.74, .67, .57) : vec3(.2, .22, .31);
}

void main() {
  int paint = int(rig.y);
  p = position;
  n = normal;
  pose(int(rig.x));
  vec4 seen = viewMatrix * vec4(p + place.xyz, 1.);
  gl_Position = projectionMatrix * seen;

  // The key light rides with the camera, so that no face is ever in the dark.
  vec3 facing = mat3(viewMatrix) * n;
  float key = smoothstep(-.45, .95, dot(facing, vec3(-.45, .55, .7)));
  float rim = pow(1. - abs(dot(facing, normalize(seen.xyz))), 2.5) * smoothstep(-.4, .6, n.y + facing.x);
  float gloss = paint == PAINT_hair ? .13 * pow(key, 14.) : .035 * key * key;
  // Dark skin shows its form by what it reflects more than by shade.
  if (paint == PAINT_skin || paint == PAINT_face) gloss += (1. - skin.r) * .21 * pow(key, 3.);
  vLight = mix(vec3(.7, .6, .66), vec3(1.06, 1.02, .97), key) * rig.z;
  vSheen = vec3(1., .82, .66) * (rim * .2 + gloss) * rig.z;

  float t = time + hair.w * 40.;
  float blink = time > 0. && mod(t, 4.3) < .13 ? .12 : 1.;
  vFace = vec2(blink, max(motion.w * (.55 + .45 * sin(t * 15.) * cos(t * 6.)), motion.z * .7));
  vRest = position;
  vBase = vec4(colorOf(paint), rig.y);
  vSkin = vec4(skin.rgb, primary.w);
  vSecond = vec4(paint == PAINT_face ? min(hair.rgb * .75, skin.rgb * .5) : secondary.rgb, secondary.w);
}
