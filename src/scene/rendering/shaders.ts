import { Color } from 'three';

import { PALETTE } from '../palette';

interface ShaderSource {
  readonly vertexShader: string;
  readonly fragmentShader: string;
}

/** Formats an sRGB color as a GLSL constant in linear space. */
function toVec3(color: string): string {
  return `vec3(${new Color(color).toArray().map((value) => value.toFixed(4))})`;
}

/** The sun never moves, so the lighting is constant and a frame uploads no light uniforms. */
const LIGHTING = /* glsl */ `
  const vec3 SUN_DIRECTION = vec3(-0.45, 0.74, -0.5);

  vec3 toLinear(vec3 srgb) { return pow(srgb, vec3(2.2)); }

  vec3 getIrradiance(vec3 unitNormal) {
    vec3 ambient = mix(${toVec3('#E6D9CB')}, ${toVec3('#DAE7FF')}, 0.5 + 0.5 * unitNormal.y);
    return 0.79 * ambient + 0.68 * ${toVec3('#FFE3B5')} * max(dot(unitNormal, SUN_DIRECTION), 0.0);
  }
`;

/** Fog is opaque just short of the camera's far plane, whatever the draw distance is. */
const PROJECTION = /* glsl */ `
  out vec2 vFogOffset;

  vec4 projectPoint(vec3 worldPoint) {
    float farDistance = projectionMatrix[3][2] / (projectionMatrix[2][2] + 1.0);
    vFogOffset = (worldPoint.xz - cameraPosition.xz) / farDistance;
    return projectionMatrix * (viewMatrix * vec4(worldPoint, 1.0));
  }
`;

const FOG = /* glsl */ `
  in vec2 vFogOffset;

  float getFogRatio() { return smoothstep(0.2, 0.95, length(vFogOffset)); }

  vec3 toFoggedSrgb(vec3 radiance) {
    const vec3 GAMMA = vec3(1.0 / 2.2);
    vec3 fogColor = pow(${toVec3(PALETTE.horizon)}, GAMMA);
    return mix(pow(max(radiance, 0.0), GAMMA), fogColor, getFogRatio());
  }
`;

/** Cars and props: diffuse light and a reflection of the sky, weighted by `finish`. */
export const SOLID_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `
    ${LIGHTING}
    ${PROJECTION}
    in vec4 color;
    in vec2 finish;
    out vec3 vAlbedo;
    out vec3 vNormal;
    out vec3 vViewOffset;
    out vec2 vFinish;

    void main() {
      vec3 worldPoint = (modelMatrix * vec4(position, 1.0)).xyz;
      vAlbedo = toLinear(color.rgb);
      vNormal = mat3(modelMatrix) * normal;
      vViewOffset = worldPoint - cameraPosition;
      vFinish = finish / 100.0;
      gl_Position = projectPoint(worldPoint);
    }
  `,
  fragmentShader: /* glsl */ `
    ${LIGHTING}
    ${FOG}
    uniform bool isGhost;
    in vec3 vAlbedo;
    in vec3 vNormal;
    in vec3 vViewOffset;
    in vec2 vFinish;

    vec3 addReflection(vec3 radiance, vec3 unitNormal, float reflectivity) {
      vec3 viewDirection = normalize(vViewOffset);
      vec3 reflection = reflect(viewDirection, unitNormal);
      float fresnel = 0.06 + 0.5 * pow(clamp(1.0 + dot(unitNormal, viewDirection), 0.0, 1.0), 3.5);
      float skyRatio = smoothstep(-0.04, 0.06, reflection.y);
      float sunAlignment = max(dot(reflection, SUN_DIRECTION), 0.0);

      float zenithRatio = smoothstep(0.0, 0.6, reflection.y);
      vec3 sky = mix(vec3(0.7, 1.1, 1.35), vec3(0.05, 0.42, 0.95), zenithRatio);
      // A bright area that turns with the camera keeps a highlight on the roof in every view.
      float highlight = dot(mat3(viewMatrix) * reflection, vec3(-0.49, 0.835, -0.245));
      sky += vec3(0.7, 1.25, 1.6) * smoothstep(0.86, 0.9, highlight);

      radiance *= 1.0 - 0.34 * reflectivity * (1.0 - skyRatio);
      radiance = mix(radiance, mix(vec3(0.06, 0.08, 0.12), sky, skyRatio), fresnel * reflectivity);
      vec3 glint = vec3(0.7, 0.64, 0.55) * pow(sunAlignment, 160.0);
      vec3 sheen = (vAlbedo * 0.4 + vec3(0.01, 0.05, 0.06)) * pow(sunAlignment, 7.0);
      return radiance + reflectivity * (glint + sheen);
    }

    void main() {
      vec3 unitNormal = normalize(vNormal);
      vec3 radiance = vAlbedo * getIrradiance(unitNormal);
      if (vFinish.x > 0.0) radiance = addReflection(radiance, unitNormal, vFinish.x);
      vec3 srgb = toFoggedSrgb(mix(radiance, vAlbedo, vFinish.y));
      vec4 ghostColor = vec4(0.55 * srgb.ggg + vec3(0.47, 0.52, 0.6), 0.7);
      gl_FragColor = isGhost ? ghostColor : vec4(srgb, 1.0);
    }
  `,
};

/**
 * Grass, asphalt, curbs and paving. `pattern.xy` is a position in tiles, with a joint at each
 * integer; `pattern.z` is 1 on grass.
 */
export const GROUND_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `
    ${LIGHTING}
    ${PROJECTION}
    in vec4 color;
    in vec3 pattern;
    out vec3 vRadiance;
    out vec3 vPattern;
    out vec2 vGroundPoint;

    void main() {
      vRadiance = toLinear(color.rgb) * getIrradiance(normalize(normal));
      vPattern = pattern;
      vGroundPoint = position.xz + position.y;
      gl_Position = projectPoint(position);
    }
  `,
  fragmentShader: /* glsl */ `
    ${FOG}
    uniform sampler2D noiseTexture;
    in vec3 vRadiance;
    in vec3 vPattern;
    in vec2 vGroundPoint;

    // The fraction of the pixel that joints cover, which needs no multisampling to look smooth.
    float getJointCoverage(vec2 tilePoint) {
      const float JOINT_WIDTH = 0.03;
      vec2 pixelSize = fwidth(vPattern.xy) + 0.001;
      vec2 jointDistance = 0.5 - abs(fract(tilePoint) - 0.5);
      vec2 coverage = (0.5 * JOINT_WIDTH - jointDistance) / pixelSize + 0.5;
      coverage = clamp(coverage, vec2(0.0), min(JOINT_WIDTH / pixelSize, 1.0));
      return max(coverage.x, coverage.y);
    }

    vec3 getGrassColor(float patchRatio) {
      float mowingStripe = clamp(8.0 * sin(vGroundPoint.x * 1.4), -1.0, 1.0);
      vec3 patchColor = mix(${toVec3(PALETTE.grassDark)}, ${toVec3(PALETTE.grassLight)}, patchRatio);
      return mix(${toVec3(PALETTE.grass)}, patchColor, 0.9) * (1.0 + 0.035 * mowingStripe);
    }

    void main() {
      const mat2 PATCH_ROTATION = mat2(0.8, 0.6, -0.6, 0.8);
      float patchRatio = texture(noiseTexture, PATCH_ROTATION * vGroundPoint / 420.0).r;
      float grain = texture(noiseTexture, vGroundPoint / 3.0).g;
      // Each row of tiles is offset by half a tile.
      vec2 tilePoint = vPattern.xy + vec2(0.5 * floor(vPattern.y), 0.0);
      float tileShade = fract(7.31 * sin(dot(floor(tilePoint), vec2(12.99, 4.14))));

      vec3 surface = mix(vec3(0.91 + 0.18 * patchRatio), getGrassColor(patchRatio), vPattern.z);
      vec3 radiance = vRadiance * surface * (0.95 + 0.1 * grain);
      radiance *= (1.0 - 0.11 * tileShade) * (1.0 - 0.42 * getJointCoverage(tilePoint));
      gl_FragColor = vec4(toFoggedSrgb(radiance), 1.0);
    }
  `,
};

/**
 * Shadows and guides: each vertex is projected along the sun direction onto the ground. With
 * `coversCar`, an outside camera draws it at its own height and in front of the car.
 */
export const DECAL_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `
    ${LIGHTING}
    ${PROJECTION}
    uniform vec4 tint;
    uniform bool coversCar;
    in vec4 color;
    out vec4 vColor;

    void main() {
      vec3 worldPoint = (modelMatrix * vec4(position, 1.0)).xyz;
      bool isRaised = coversCar && cameraPosition.y > 3.0;
      if (!coversCar) worldPoint.xz -= SUN_DIRECTION.xz * (worldPoint.y / SUN_DIRECTION.y);
      if (!isRaised) worldPoint.y = 0.0;
      vColor = color * tint;
      // Moving toward the camera keeps the image, and draws it over the car or over a curb.
      float coverHeight = isRaised ? 1.7 : 0.17;
      gl_Position = projectPoint(mix(worldPoint, cameraPosition, coverHeight / cameraPosition.y));
    }
  `,
  fragmentShader: /* glsl */ `
    ${FOG}
    in vec4 vColor;

    void main() { gl_FragColor = vec4(vColor.rgb, vColor.a * (1.0 - getFogRatio())); }
  `,
};

/** Ignores the camera's position and draws just short of the far plane. */
export const SKY_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `
    in vec4 color;
    out vec4 vColor;

    void main() {
      vColor = color;
      gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * position, 1.0);
      gl_Position.z = 0.999 * gl_Position.w;
    }
  `,
  fragmentShader: /* glsl */ `
    in vec4 vColor;

    void main() { gl_FragColor = vColor; }
  `,
};

/** Takes normalized device coordinates and draws on the near plane. */
export const MASK_SHADER: ShaderSource = {
  vertexShader: /* glsl */ `void main() { gl_Position = vec4(position.xy, -0.999, 1.0); }`,
  fragmentShader: /* glsl */ `void main() { gl_FragColor = vec4(1.0); }`,
};
