category: history
era: division
year: 1961
linkedPlaceIds: [berlin-wall-memorial, palace-of-tears]
images: [wall-memorial.svg]
sourceName: Gedenkstätte Berliner Mauer
sourceUrl: https://www.berliner-mauer-gedenkstaette.de/
sources:
  - name: Stiftung Berliner Mauer
    url: https://www.stiftung-berliner-mauer.de/de/node/53
publishedAt: 2027-01-10
