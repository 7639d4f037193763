<!-- The tool of assets/app-mark.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.35"
        android:scaleY="1.35"
        android:translateX="21.6"
        android:translateY="21.6">
        <path
            android:pathData="M19,30 L38,10"
            android:strokeColor="#10375C"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
        <path
            android:fillColor="#10375C"
            android:pathData="M10,32 h4 a5,5 0 0 1 10,0 h8 a3,3 0 0 1 0,6 h-22 a3,3 0 0 1 0,-6 z" />
    </group>
</vector>
