export interface NativeLibrary {
  name: string;
  /** SPDX identifiers, each with a file in `texts/`. All of them apply. */
  identifiers: string[];
  /** The credit that the licence requires, where its text has none. */
  notice?: string;
}

const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** From React Native's `third-party-podspecs` and Hermes's `external` directory. */
const RUNTIME_LIBRARIES: NativeLibrary[] = [
  { name: 'Boost', identifiers: ['BSL-1.0'] },
  {
    name: 'double-conversion',
    identifiers: ['BSD-3-Clause'],
    notice: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  { name: 'dtoa', identifiers: ['dtoa'] },
  {
    name: 'fast_float',
    identifiers: ['MIT'],
    notice: 'Copyright (c) 2021 The fast_float authors',
  },
  {
    name: 'fmt',
    identifiers: ['MIT'],
    notice:
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', identifiers: ['Apache-2.0'] },
  {
    name: 'glog',
    identifiers: ['BSD-3-Clause'],
    notice: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  { name: 'Hermes', identifiers: ['MIT'], notice: META_NOTICE },
  { name: 'LLVM support library', identifiers: ['Apache-2.0'] },
  { name: 'Yoga', identifiers: ['MIT'], notice: META_NOTICE },
];

/** From the Gradle files of React Native and the autolinked packages. */
const ANDROID_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidX and Material Components', identifiers: ['Apache-2.0'] },
  { name: 'fbjni and SoLoader', identifiers: ['Apache-2.0'] },
  { name: 'Fresco', identifiers: ['MIT'], notice: META_NOTICE },
  { name: 'Kotlin and kotlinx.coroutines', identifiers: ['Apache-2.0'] },
  { name: 'OkHttp and Okio', identifiers: ['Apache-2.0'] },
];

const STORAGE_LIBRARIES: NativeLibrary[] = [
  {
    name: 'MMKV',
    identifiers: ['BSD-3-Clause'],
    notice:
      'Copyright (C) 2018 THL A29 Limited, a Tencent company. All rights reserved.',
  },
  { name: 'SQLite', identifiers: ['blessing'] },
];

/** From the options with which React Native Skia builds its binaries. */
const SKIA_LIBRARIES: NativeLibrary[] = [
  {
    name: 'Expat',
    identifiers: ['MIT'],
    notice:
      'Copyright (c) 1998-2000 Thai Open Source Software Center Ltd and Clark Cooper. Copyright (c) 2001-2025 Expat maintainers.',
  },
  {
    name: 'FreeType',
    identifiers: ['FTL'],
    notice:
      'Portions of this software are copyright © The FreeType Project (www.freetype.org). All rights reserved.',
  },
  {
    name: 'HarfBuzz',
    identifiers: ['MIT-Modern-Variant'],
    notice:
      'Copyright © Google, Inc., Behdad Esfahbod, Red Hat, Inc. and the other HarfBuzz authors',
  },
  { name: 'ICU', identifiers: ['Unicode-3.0'] },
  {
    name: 'libgrapheme',
    identifiers: ['ISC'],
    notice: 'Copyright 2019-2022 Laslo Hunhold',
  },
  {
    name: 'libjpeg-turbo',
    identifiers: ['BSD-3-Clause', 'IJG'],
    notice:
      'This software is based in part on the work of the Independent JPEG Group. Copyright (C) D. R. Commander and Viktor Szathmáry. All Rights Reserved.',
  },
  { name: 'libpng', identifiers: ['libpng-2.0'] },
  {
    name: 'libwebp',
    identifiers: ['BSD-3-Clause'],
    notice: 'Copyright (c) 2010, Google Inc. All rights reserved.',
  },
  { name: 'Wuffs and piex', identifiers: ['Apache-2.0'] },
  {
    name: 'zlib',
    identifiers: ['Zlib'],
    notice: 'Copyright (C) Jean-loup Gailly and Mark Adler',
  },
];

/** Code that the phone builds link and that no npm package declares. */
export const NATIVE_LIBRARIES = [
  ...RUNTIME_LIBRARIES,
  ...ANDROID_LIBRARIES,
  ...STORAGE_LIBRARIES,
  ...SKIA_LIBRARIES,
];
