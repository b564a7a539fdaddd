name: Android

on:
  pull_request:
    paths: ['android/**', 'specs/**', 'package-lock.json']
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      - name: Build a debug APK
        if: github.ref_type != 'tag'
        working-directory: android
        run: ./gradlew assembleDebug -PreactNativeArchitectures=arm64-v8a

      - name: Build the signed APK and app bundle
        if: github.ref_type == 'tag'
        working-directory: android
        env:
          APLOMB_BUILD_NUMBER: ${{ github.run_number }}
          APLOMB_SERVER_URL: ${{ vars.APLOMB_SERVER_URL }}
          APLOMB_MAPS_API_KEY: ${{ secrets.ANDROID_MAPS_API_KEY }}
          APLOMB_KEYSTORE_FILE: ${{ runner.temp }}/release.keystore
          APLOMB_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          APLOMB_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          APLOMB_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
          KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
        run: |
          printf %s "$KEYSTORE_BASE64" | base64 --decode > "$APLOMB_KEYSTORE_FILE"
          ./gradlew assembleRelease bundleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - if: github.ref_type == 'tag'
        uses: actions/upload-artifact@v4
        with:
          name: aplomb-android
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/bundle/release/*.aab
