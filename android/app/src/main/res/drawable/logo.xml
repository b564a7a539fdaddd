<?xml version="1.0" encoding="utf-8"?>
<!-- src/components/Logo.js, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="30"
        android:translateY="32">
        <path android:fillColor="#FFFFFF" android:pathData="M18,2 h60 a3,3 0 0 1 0,6 h-60 a3,3 0 0 1 0,-6 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M45,6 h6 v26 h5 v5 l12,14 l-20,43 l-20,-43 l12,-14 v-5 h5 z" />
    </group>
</vector>
