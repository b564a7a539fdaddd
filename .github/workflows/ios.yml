name: iOS

on:
  pull_request:
    paths: ['ios/**', 'specs/**', 'package-lock.json']
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 90
    defaults:
      run:
        working-directory: ios
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
        working-directory: .
      - run: bundle exec pod install

      - name: Build for the simulator
        if: github.ref_type != 'tag'
        run: >-
          xcodebuild build -quiet -workspace Aplomb.xcworkspace -scheme Aplomb -configuration Debug
          -destination 'generic/platform=iOS Simulator' ARCHS=arm64 CODE_SIGNING_ALLOWED=NO

      - name: Archive and export the signed app
        if: github.ref_type == 'tag'
        env:
          APLOMB_SERVER_URL: ${{ vars.APLOMB_SERVER_URL }}
          APLOMB_MAPS_API_KEY: ${{ secrets.IOS_MAPS_API_KEY }}
          TEAM_ID: ${{ vars.APPLE_TEAM_ID }}
          KEY_ID: ${{ secrets.APP_STORE_CONNECT_KEY_ID }}
          ISSUER_ID: ${{ secrets.APP_STORE_CONNECT_ISSUER_ID }}
          PRIVATE_KEY: ${{ secrets.APP_STORE_CONNECT_PRIVATE_KEY }}
        run: |
          printf '%s\n' "$PRIVATE_KEY" > "$RUNNER_TEMP/key.p8"
          signing=(-allowProvisioningUpdates -authenticationKeyPath "$RUNNER_TEMP/key.p8"
            -authenticationKeyID "$KEY_ID" -authenticationKeyIssuerID "$ISSUER_ID")
          xcodebuild archive -quiet -workspace Aplomb.xcworkspace -scheme Aplomb -configuration Release \
            -destination 'generic/platform=iOS' -archivePath build/Aplomb.xcarchive "${signing[@]}" \
            DEVELOPMENT_TEAM="$TEAM_ID" CURRENT_PROJECT_VERSION="$GITHUB_RUN_NUMBER"
          xcodebuild -exportArchive -archivePath build/Aplomb.xcarchive -exportPath build/export \
            -exportOptionsPlist ExportOptions.plist "${signing[@]}"

      - if: github.ref_type == 'tag'
        uses: actions/upload-artifact@v4
        with:
          name: aplomb-ios
          path: ios/build/export/*.ipa
