import {
  CustomBlending,
  DataTexture,
  DoubleSide,
  LinearFilter,
  LinearMipmapLinearFilter,
  OneFactor,
  RepeatWrapping,
  ShaderMaterial,
  Vector4,
  ZeroFactor,
  type ShaderMaterialParameters,
} from 'three';

import { createRandom } from '../random';
import { DECAL_SHADER, GROUND_SHADER, MASK_SHADER, SKY_SHADER, SOLID_SHADER } from './shaders';

/** In drawing order. Flat layers write no depth, which 16 bits could not separate. */
export const MATERIAL_NAMES = [
  'mirrorMask',
  'sky',
  'ground',
  'curb',
  'shadow',
  'guide',
  'solid',
  'ghostDepth',
  'ghost',
  'clearanceWarning',
  'contactRing',
] as const;
export type MaterialName = (typeof MATERIAL_NAMES)[number];
export type Materials = Readonly<Record<MaterialName, ShaderMaterial>>;

const NOISE_TEXTURE_SIZE = 64;

/** `transparent` would draw a mesh after every opaque one, whatever its `renderOrder`. */
const ALPHA_BLENDING: ShaderMaterialParameters = {
  blending: CustomBlending,
  blendSrcAlpha: ZeroFactor,
  blendDstAlpha: OneFactor,
  depthWrite: false,
};

export function createMaterials(): Materials {
  const ground = { ...GROUND_SHADER, uniforms: { noiseTexture: { value: createNoiseTexture() } } };
  const ghost = { ...SOLID_SHADER, uniforms: { isGhost: { value: true } } };
  return {
    mirrorMask: new ShaderMaterial({ ...MASK_SHADER, colorWrite: false }),
    sky: new ShaderMaterial({ ...SKY_SHADER, depthWrite: false }),
    ground: new ShaderMaterial({ ...ground, depthWrite: false }),
    curb: new ShaderMaterial(ground),
    shadow: createDecalMaterial({ coversCar: false }),
    guide: createDecalMaterial({ coversCar: false, side: DoubleSide }),
    solid: new ShaderMaterial({ ...SOLID_SHADER, uniforms: { isGhost: { value: false } } }),
    ghostDepth: new ShaderMaterial({ ...ghost, colorWrite: false }),
    ghost: new ShaderMaterial({ ...ghost, ...ALPHA_BLENDING }),
    clearanceWarning: createDecalMaterial({ coversCar: true }),
    contactRing: createDecalMaterial({ coversCar: true }),
  };
}

export function disposeMaterials(materials: Materials): void {
  materials.ground.uniforms.noiseTexture.value.dispose();
  for (const material of Object.values(materials)) material.dispose();
}

/** Returns the sRGB color and alpha by which a decal material multiplies its vertex colors. */
export function getDecalTint(material: ShaderMaterial): Vector4 {
  return material.uniforms.tint.value;
}

function createDecalMaterial({
  coversCar,
  ...parameters
}: ShaderMaterialParameters & { coversCar: boolean }): ShaderMaterial {
  const uniforms = {
    tint: { value: new Vector4(1, 1, 1, 1) },
    coversCar: { value: coversCar },
  };
  return new ShaderMaterial({ ...DECAL_SHADER, ...ALPHA_BLENDING, uniforms, ...parameters });
}

function createNoiseTexture(): DataTexture {
  const { getNumber } = createRandom(1);
  const pixels = new Uint8Array(4 * NOISE_TEXTURE_SIZE ** 2).map(() => getNumber(0, 256));
  const texture = new DataTexture(pixels, NOISE_TEXTURE_SIZE, NOISE_TEXTURE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
