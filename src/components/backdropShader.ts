/**
 * Drifting mist over the background colour, with a glow of `tint` from the top right corner.
 * `phase` is an angle that is only multiplied by integers, so the animation loops without a seam.
 */
export const BACKDROP_SHADER = `
uniform float2 size;
uniform float phase;
uniform float4 background;
uniform float4 mist;
uniform float4 tint;

float getFalloff(float2 point, float2 center, float2 radius) {
  float2 offset = (point - center) / radius;
  return exp(-dot(offset, offset));
}

half4 main(float2 position) {
  float2 point = position / size;
  point += 0.07 * float2(sin(point.y * 7.0 + phase * 2.0), 0.5 * sin(point.x * 5.0 - phase * 3.0));
  float folds = 0.86 + 0.14 * sin(point.x * 4.0 + point.y * 15.0 + 2.0 * sin(point.x * 3.0 + phase));

  float upperMist = getFalloff(point, float2(0.18 + 0.08 * sin(phase), 0.22), float2(0.7, 0.24));
  float lowerMist = getFalloff(point, float2(0.9, 0.92 + 0.04 * cos(phase)), float2(0.75, 0.2));
  float glow = getFalloff(point, float2(0.92 + 0.06 * cos(phase), 0.02), float2(0.55, 0.19));

  float3 color = mix(background.rgb, mist.rgb, min(1.0, upperMist + 0.5 * lowerMist) * folds);
  color = mix(color, tint.rgb, glow);

  // One step of noise hides the banding of dark 8-bit gradients.
  float noise = fract(52.9829189 * fract(dot(position, float2(0.06711056, 0.00583715))));
  return half4(color + (noise - 0.5) / 255.0, 1.0);
}`;
